import { dayOf, daySpan, millis } from "@waidkreis/contracts/rules/time";
import { setTimeout } from "node:timers/promises";

const TIME_ZONE = "Europe/Berlin";
const MARGIN_MS = 45_000;

/** For tests that use the real clock and must run within one of the group's days. */
export async function waitIfNearMidnight() {
  const remainingMs = millis(daySpan(dayOf(Date.now(), TIME_ZONE), TIME_ZONE).end) - Date.now();
  if (remainingMs < MARGIN_MS) await setTimeout(remainingMs);
}
