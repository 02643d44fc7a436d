import { routeName, type InputOf, type Route } from "@waidkreis/contracts/routes/route";
import { useAtomValue } from "jotai";
import { outboxItemsAtom } from "../../atoms/outbox-atoms";
import { subjectOf, type OutboxItem } from "../../services/outbox/outbox-item";

export type Queued<R extends Route> = OutboxItem & { input: InputOf<R> };

/** The user's outbox items for those routes, oldest first. A refused one has a `refusal`. */
export function useQueued<Routes extends Route[]>(...routes: Routes): Queued<Routes[number]>[] {
  const names = routes.map(routeName);
  return useAtomValue(outboxItemsAtom).filter((item): item is Queued<Routes[number]> => names.includes(item.route));
}

export function useQueuedForRecord(recordId: string, ...routes: Route[]): OutboxItem[] {
  return useQueued(...routes).filter((item) => subjectOf(item) === recordId);
}
