import type { Point } from "../schemas/common";
import type { Facility } from "../schemas/facilities";
import type { Assignment, Reservation } from "../schemas/reservations";
import type { EventTime } from "./event-days";
import { lengthOf, lengthProblem, sameSpan, spanOf } from "./slots";
import { clockOf, dayOf, instantAt, iso, millis, type Span } from "./time";

export const MOST_STANDS_IN_PLAN = 300;

const collator = new Intl.Collator("de", { numeric: true });

export type MarkedSeat = Reservation & Point & { mark: string };

export function sameHunter(one: Assignment, other: Assignment): boolean {
  return one.userId === other.userId && one.guestName === other.guestName;
}

/**
 * The hours of a plan after its event moved. A plan on the event's own hours takes the new ones. Any other keeps its
 * length, and moves as far on the clock as the event's start did; by whole days where the event has no hours.
 */
export function movedHours(plan: Span, before: EventTime, after: EventTime, timeZone: string): Span {
  if (sameSpan(plan, before) && !lengthProblem(after)) return spanOf(after);
  const wall = ({ start }: Span, clock = clockOf(start, timeZone)): number =>
    millis(`${dayOf(start, timeZone)}T${clock}Z`);
  const midnight = before.allDay || after.allDay ? "00:00" : undefined;
  const shift = wall(after, midnight) - wall(before, midnight);
  if (shift === 0) return spanOf(plan);
  const shown = iso(wall(plan) + shift);
  const start = instantAt(shown.slice(0, 10), shown.slice(11, 16), timeZone);
  return spanOf({ start, end: millis(start) + lengthOf(plan) });
}

/** Sorts "Bock 2" before "Bock 10". */
export function compareStandNames(one: string, other: string): number {
  return collator.compare(one, other);
}

/** Each reservation with the position of its stand, in the order of the stands' names. */
export function placedSeats(seats: Reservation[], facilities: Facility[]): (Reservation & Point)[] {
  const stands = new Map(facilities.map((facility) => [facility.id, facility]));
  return seats
    .flatMap((seat) => {
      const stand = stands.get(seat.facilityId);
      return stand ? [{ ...seat, lat: stand.lat, lng: stand.lng }] : [];
    })
    .sort((one, other) => compareStandNames(one.facilityName, other.facilityName));
}

function letters(index: number): string {
  return (index < 26 ? "" : letters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));
}

/**
 * A short mark for each stand on a printed map: the number in its name where each has its own, and letters otherwise.
 * Counting them anew would put a 3 on "Bock 7".
 */
export function standMarks(names: string[]): string[] {
  const numbers = names.map((name) => /\b\d{1,3}[a-z]?\b/i.exec(name)?.[0] ?? "");
  return new Set([...numbers, ""]).size > names.length ? numbers : names.map((_, index) => letters(index));
}

/** A plan as it is shown and printed. */
export function markedSeats(seats: Reservation[], facilities: Facility[]): MarkedSeat[] {
  const placed = placedSeats(seats, facilities);
  const marks = standMarks(placed.map((seat) => seat.facilityName));
  return placed.map((seat, index) => ({ ...seat, mark: marks[index] ?? "" }));
}
