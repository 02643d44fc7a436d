import type { Facility } from "../schemas/facilities";
import { clockOf, dayOf, HOUR_MS, instantAt, iso, millis, MINUTE_MS, shiftDay, type Moment, type Span } from "./time";

const SHORTEST_SLOT_MINUTES = 30;
export const LONGEST_SLOT_HOURS = 24;

export function canReserve({ reservable, closed }: Pick<Facility, "reservable" | "closed">): boolean {
  return reservable && !closed;
}

export function lengthOf({ start, end }: Span): number {
  return millis(end) - millis(start);
}

/** Why no stand can be held for this span, as a translation key, or null. It counts elapsed time. */
export function lengthProblem(slot: Span): string | null {
  const length = lengthOf(slot);
  if (length < SHORTEST_SLOT_MINUTES * MINUTE_MS) return `slotTooShort:${SHORTEST_SLOT_MINUTES}`;
  return length > LONGEST_SLOT_HOURS * HOUR_MS ? `slotTooLong:${LONGEST_SLOT_HOURS}` : null;
}

/** Spans are half-open: one may start at the instant at which the other ends. */
export function overlap(one: Span, other: Span): boolean {
  return millis(one.start) < millis(other.end) && millis(other.start) < millis(one.end);
}

export function sameSpan(one: Span, other: Span): boolean {
  return millis(one.start) === millis(other.start) && millis(one.end) === millis(other.end);
}

export function isOver({ end }: Span, now: Moment): boolean {
  return millis(end) <= millis(now);
}

export function isRunning(slot: Span, now: Moment): boolean {
  return millis(slot.start) <= millis(now) && !isOver(slot, now);
}

/** Just the span of a record, in UTC. */
export function spanOf({ start, end }: Record<keyof Span, Moment>): Span {
  return { start: iso(start), end: iso(end) };
}

/** The part of the span that lies in the window. Where none does, its length is not above zero. */
export function clipped(span: Span, window: Span): Span {
  return spanOf({
    start: Math.max(millis(span.start), millis(window.start)),
    end: Math.min(millis(span.end), millis(window.end)),
  });
}

/** A slot as people say it: a day and two clock times ("06:30"). */
export interface SpokenSlot {
  day: string;
  from: string;
  until: string;
}

export function endsNextDay({ from, until }: Pick<SpokenSlot, "from" | "until">): boolean {
  return until <= from;
}

export function slotOf(spoken: SpokenSlot, timeZone: string): Span {
  const lastDay = shiftDay(spoken.day, endsNextDay(spoken) ? 1 : 0);
  return { start: instantAt(spoken.day, spoken.from, timeZone), end: instantAt(lastDay, spoken.until, timeZone) };
}

export function spokenSlotOf({ start, end }: Span, timeZone: string): SpokenSlot {
  return { day: dayOf(start, timeZone), from: clockOf(start, timeZone), until: clockOf(end, timeZone) };
}
