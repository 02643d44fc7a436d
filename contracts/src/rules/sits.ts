import type { Point } from "../schemas/common";
import { sunOn } from "./sky";
import { lengthProblem, overlap, slotOf, spanOf } from "./slots";
import { dayOf, HOUR_MS, millis, MINUTE_MS, shiftDay, type Moment, type Span } from "./time";

/** Hours from sunrise or sunset. The night sit begins where the evening's ends. */
const SITS = [
  { name: "morning", around: "sunrise", from: -1.5, until: 2 },
  { name: "evening", around: "sunset", from: -2, until: 1.5 },
  { name: "night", around: "sunset", from: 1.5, until: 6 },
] as const;
const QUARTER_HOUR_MS = 15 * MINUTE_MS;
const FIVE_MINUTES_MS = 5 * MINUTE_MS;
const DAYS_SEARCHED = 7;

export type Sit = Span & { name: (typeof SITS)[number]["name"] };

interface Setting {
  place: Point;
  timeZone: string;
  now: Moment;
}

/** The usual sits that start on that day and can still be reserved. One that has begun starts now. */
export function sitsOn(day: string, { place, timeZone, now }: Setting): Sit[] {
  const sun = sunOn(day, place, timeZone);
  const earliest = Math.ceil(millis(now) / FIVE_MINUTES_MS) * FIVE_MINUTES_MS;
  return SITS.flatMap(({ name, around, from, until }) => {
    const event = sun[around];
    if (!event) return [];
    const anchor = Math.round(millis(event) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
    const span = spanOf({ start: Math.max(anchor + from * HOUR_MS, earliest), end: anchor + until * HOUR_MS });
    return lengthProblem(span) || dayOf(span.start, timeZone) !== day ? [] : [{ ...span, name }];
  });
}

/** The morning and the evening, where nobody holds any part of them. */
export function freeSitsOn(day: string, setting: Setting, taken: Span[]): Sit[] {
  return sitsOn(day, setting).filter((sit) => sit.name !== "night" && !taken.some((slot) => overlap(sit, slot)));
}

/** The first free morning or evening from that day on. Failing one within a week, plain hours on the next morning. */
export function nextFreeSit(day: string, setting: Setting, taken: Span[]): Span {
  for (let ahead = 0; ahead < DAYS_SEARCHED; ahead++) {
    const [sit] = freeSitsOn(shiftDay(day, ahead), setting, taken);
    if (sit) return sit;
  }
  return slotOf({ day: shiftDay(day, 1), from: "06:00", until: "09:00" }, setting.timeZone);
}
