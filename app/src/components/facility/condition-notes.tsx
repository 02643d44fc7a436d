import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CONCERN_MARKS } from "../../constants/facilities";
import { useConcerns } from "../../hooks/facility/use-concerns";
import { useQueued } from "../../hooks/outbox/use-queued";
import { subjectOf } from "../../services/outbox/outbox-item";
import { Note } from "../common/status";
import { QueuedItems } from "../outbox/queued-items";
import { DefectNote } from "./defect-note";

/** A facility's closure, defects and overdue check, and the user's queued changes to them. */
export function ConditionNotes({ facility }: { facility: Facility }): ReactNode {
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
