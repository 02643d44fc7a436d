import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FACILITY_COLORS, ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { ListCard } from "../common/list-card";
import { MarkerFace } from "../map/bases/marker-face";
import { FacilityTags, type FacilityState } from "./facility-tags";

export function FacilityDisc({ type, name }: Pick<Facility, "type" | "name">): ReactNode {
  return <MarkerFace label={name} icon={ICON_BY_FACILITY_TYPE[type]} color={FACILITY_COLORS[type]} />;
}

export function FacilityCard({
  facility,
  detail,
  ...state
}: FacilityState & { facility: Facility; detail?: string }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const { id, name, type } = facility;
  return (
    <ListCard
      leading={<FacilityDisc type={type} name={name} />}
      title={name}
      subtitle={dotted(t(`facilities.types.${type}`), detail)}
      onPress={() => open("Facility", { id })}
    >
      <FacilityTags {...state} />
    </ListCard>
  );
}
