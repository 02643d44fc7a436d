import { dayOf, daySpan, HOUR_MS, millis, type Span } from "./time";

export interface EventTime extends Span {
  allDay: boolean;
}

/** Calendar days, both included. */
export interface DayRange {
  first: string;
  last: string;
}

function daysTouched({ start, end }: Span, timeZone: string, inset = 0): DayRange {
  const from = millis(start) + inset;
  return { first: dayOf(from, timeZone), last: dayOf(Math.max(from, millis(end) - inset - 1), timeZone) };
}

/**
 * The days on which an event shows. One that ends at midnight does not reach into the next day.
 * Whole days are read at their noon, so they stay put when the group changes its time zone.
 */
export function eventDays(event: EventTime, timeZone: string): DayRange {
  return daysTouched(event, timeZone, event.allDay ? 12 * HOUR_MS : 0);
}

/** From the midnight before the first day to the midnight after the last. */
export function spanOfDays({ first, last }: DayRange, timeZone: string): Span {
  return { start: daySpan(first, timeZone).start, end: daySpan(last, timeZone).end };
}

export function widenToDays(span: Span, timeZone: string): Span {
  return spanOfDays(daysTouched(span, timeZone), timeZone);
}

/** An all-day event may name the same instant twice, for a single day. */
export function endsAfterStart({ start, end, allDay }: EventTime): boolean {
  return allDay ? millis(end) >= millis(start) : millis(end) > millis(start);
}
