import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import { MINUTE_MS } from "@waidkreis/contracts/rules/time";
import { useRead } from "../data/use-read";

/** Zero for all but admins. The tab bar never regains focus, so the count also renews by the clock. */
export function useWaitingCount(): number {
  return useRead(moderationRoutes.waiting, {}, { everyMs: MINUTE_MS }).data?.count ?? 0;
}
