import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryAt } from "@waidkreis/contracts/rules/polygon";
import { canReserve } from "@waidkreis/contracts/rules/slots";
import { checkDueOn } from "@waidkreis/contracts/rules/stand-condition";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import { useFormat } from "../../hooks/common/use-format";
import { useRecord } from "../../hooks/data/use-read";
import { useTerritories } from "../../hooks/map/use-territories";
import { useOccupancy } from "../../hooks/reservations/use-occupancy";
import { useMay } from "../../hooks/session/use-user";
import { attachmentsOf } from "../../services/attachment";
import { FactsCard } from "../common/facts-card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { Note } from "../common/status";
import { PlaceMap } from "../map/place-map";
import { Gallery } from "../media/gallery";
import { FacilityReservations } from "../reservations/facility-reservations";
import { ConditionNotes } from "./condition-notes";
import { FacilityStrip } from "./facility-strip";
import { ReserveButton } from "./reserve-button";
import { SafetyChecks } from "./safety-checks";

function FacilityDetail({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useMay("admin");
  const territory = territoryAt(useTerritories(), facility);
  const { type, checkedOn, description, photoKeys } = facility;
  const occupancy = useOccupancy().get(facility.id);
  const dueOn = checkDueOn(facility, format.timeZone);

  return (
    <>
      <ConditionNotes facility={facility} />
      {occupancy?.state === "now" && (
        <Note tone="warning" icon={occupancy.icon} title={t("map.filter.takenNow")} text={occupancy.text} />
      )}
      <Gallery attachments={attachmentsOf(photoKeys)} />
      <FactsCard
        facts={[
          { label: t("facilities.type"), value: t(`facilities.types.${type}`) },
          { label: t("facilities.territory"), value: territory?.name ?? t("facilities.outside") },
          {
            label: t("facilities.checks.day"),
            value: checkedOn ? format.date(checkedOn) : dueOn && t("facilities.checks.never"),
          },
          { label: t("facilities.checks.due"), value: dueOn && format.date(dueOn) },
          { label: t("facilities.description"), value: description, wide: true },
        ]}
      />
      <FacilityStrip facility={facility} />
      {canReserve(facility) && <FacilityReservations facility={facility} />}
      <Section title={t("facilities.place")}>
        <PlaceMap place={facility} icon={ICON_BY_FACILITY_TYPE[type]} />
      </Section>
      {isAdmin && dueOn ? <SafetyChecks facility={facility} /> : null}
    </>
  );
}

export function FacilityScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const read = useRecord(facilityRoutes, id);
  return (
    <Screen
      title={read.data?.name ?? t("facilities.one")}
      footer={read.data && canReserve(read.data) && <ReserveButton facilityId={id} />}
    >
      <Loaded read={read}>{(facility) => <FacilityDetail facility={facility} />}</Loaded>
    </Screen>
  );
}
