import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import type { ReactNode } from "react";
import { useQueued } from "../../hooks/outbox/use-queued";
import { subjectOf } from "../../services/outbox/outbox-item";
import { QueuedItems } from "../outbox/queued-items";

const { create, update, remove, book, dismiss } = harvestRoutes;

/** The unsent reports and changes to reports: all of them, or those of one report. */
export function QueuedReports({ id }: { id?: string }): ReactNode {
  const items = useQueued(create, update, remove, book, dismiss);
  return <QueuedItems items={items.filter((item) => !id || subjectOf(item) === id)} />;
}
