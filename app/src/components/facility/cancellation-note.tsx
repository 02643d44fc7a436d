import type { ReactNode } from "react";
import { cancellationWarning } from "../../hooks/facility/facility-actions";
import { useUpcomingCount } from "../../hooks/reservations/use-reservations";
import { Note } from "../common/status";

export function CancellationNote({ facilityId }: { facilityId: string }): ReactNode {
  return <Note tone="warning" text={cancellationWarning(useUpcomingCount(facilityId))} />;
}
