import { useAtomValue } from "jotai";
import { outboxItemsAtom } from "../../atoms/outbox-atoms";
import { useWaitingCount } from "../moderation/use-waiting";

/** All that waits behind the More tab. */
export function useMoreCount(): number {
  return useAtomValue(outboxItemsAtom).length + useWaitingCount();
}
