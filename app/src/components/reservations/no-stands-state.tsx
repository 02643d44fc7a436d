import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";

export function NoStandsState(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const isAdmin = useMay("admin");
  return (
    <EmptyState
      icon={ICON_BY_FACILITY_TYPE.hide}
      title={t("reservations.noStands")}
      text={t("reservations.noStandsText")}
    >
      {isAdmin && <Button look="secondary" label={t("reservations.addStand")} onPress={() => open("FacilityEditor")} />}
    </EmptyState>
  );
}
