import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { territoryAt } from "@waidkreis/contracts/rules/polygon";
import { canReserve } from "@waidkreis/contracts/rules/slots";
import { checkDueOn } from "@waidkreis/contracts/rules/stand-condition";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CONCERN_MARKS, FACILITY_ICONS } from "../../constants/facilities";
import { useFormat } from "../../hooks/common/use-format";
import { useRecord } from "../../hooks/data/use-read";
import { useConcerns } from "../../hooks/facility/use-concerns";
import { useTerritories } from "../../hooks/map/use-territories";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useMay } from "../../hooks/session/use-user";
import { attachmentsOf } from "../../services/attachment";
import { subjectOf } from "../../services/outbox/outbox-item";
import { FactsCard } from "../common/facts-card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { Note } from "../common/status";
import { PlaceMap } from "../map/place-map";
import { Gallery } from "../media/gallery";
import { QueuedItems } from "../outbox/queued-items";
import { FacilityReservations } from "../reservations/facility-reservations";
import { DefectNote } from "./defect-note";
import { FacilityStrip } from "./facility-strip";
import { ReserveButton } from "./reserve-button";
import { SafetyChecks } from "./safety-checks";

/** Whatever one should know before climbing up comes first. */
function Warnings({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const { defects, concernsAbout } = useConcerns();
  const own = defects.filter(({ facilityId }) => facilityId === facility.id);
  const reported = useQueued(facilityRoutes.reportDefect).filter(({ input }) => input.body.facilityId === facility.id);
  const changed = useQueued(facilityRoutes.update, facilityRoutes.remove, facilityRoutes.clearDefect).filter((item) =>
    [facility, ...own].some(({ id }) => id === subjectOf(item)),
  );

  return (
    <>
      <QueuedItems items={[...changed, ...reported]} />
      {facility.closed && (
        <Note
          tone="danger"
          icon={CONCERN_MARKS.closed.icon}
          title={t("facilities.closing.warning")}
          text={facility.closedReason || t("facilities.closing.noReason")}
        />
      )}
      {own.map((defect) => (
        <DefectNote key={defect.id} defect={defect} />
      ))}
      {concernsAbout(facility).includes("overdue") && (
        <Note tone="warning" icon={CONCERN_MARKS.overdue.icon} text={t("facilities.checks.overdue")} />
      )}
    </>
  );
}

function FacilityDetail({ facility }: { facility: Facility }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const isAdmin = useMay("admin");
  const territory = territoryAt(useTerritories(), facility);
  const { type, checkedOn, description, photoKeys } = facility;
  const dueOn = checkDueOn(facility, format.timeZone);

  return (
    <>
      <Warnings facility={facility} />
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
        <PlaceMap place={facility} icon={FACILITY_ICONS[type]} />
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
