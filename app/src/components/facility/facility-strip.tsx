import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CONCERN_MARKS } from "../../constants/facilities";
import { deleteFacility, reopenFacility } from "../../hooks/facility/facility-actions";
import { useOpenRecordForm } from "../../hooks/outbox/use-open-record-form";
import { useUpcomingCount } from "../../hooks/reservations/use-reservations";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { ActionStrip, type StripAction } from "../common/action-strip";

export function FacilityStrip({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const { open, openTab, back } = useNavigate();
  const openRecordForm = useOpenRecordForm();
  const { id, closed } = facility;
  const upcoming = useUpcomingCount(id);

  const forAll: StripAction[] = [
    { icon: "map-outline", label: t("map.place.onMap"), onPress: () => openTab("Map", { focus: id }) },
    {
      icon: CONCERN_MARKS.defective.icon,
      label: t("facilities.defects.report"),
      onPress: () => open("ReportDefect", { id }),
    },
  ];
  const forAdmins: StripAction[] = [
    { icon: "pencil-outline", label: t("common.edit"), onPress: () => openRecordForm("FacilityEditor", id) },
    closed
      ? {
          icon: "lock-open-variant-outline",
          label: t("facilities.closing.reopen"),
          onPress: () => reopenFacility(facility),
        }
      : {
          icon: CONCERN_MARKS.closed.icon,
          label: t("facilities.closing.close"),
          onPress: () => open("CloseFacility", { id }),
        },
    {
      icon: "trash-can-outline",
      label: t("common.delete"),
      danger: true,
      onPress: async () => (await deleteFacility(facility, upcoming)) && back(),
    },
  ];

  return (
    <>
      <ActionStrip actions={forAll} />
      <ActionStrip actions={useMay("admin") ? forAdmins : []} />
    </>
  );
}
