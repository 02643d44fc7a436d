import { TZDate, tzOffset } from "@date-fns/tz";
import { lightFormat } from "date-fns/lightFormat";
import { LIMITS } from "./limits";

/** A point in time: an ISO 8601 string, a date or epoch milliseconds. */
export type Moment = string | number | Date;

export interface Span {
  start: string;
  end: string;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const CLOCK_TOLERANCE_MS = LIMITS.clockToleranceMinutes * MINUTE_MS;

export function millis(moment: Moment): number {
  return new Date(moment).getTime();
}

export function iso(moment: Moment): string {
  return new Date(millis(moment)).toISOString();
}

export function zoned(moment: Moment, timeZone: string): TZDate {
  return new TZDate(millis(moment), timeZone);
}

/** The calendar day ("2027-04-01") in that zone. */
export function dayOf(moment: Moment, timeZone: string): string {
  return lightFormat(zoned(moment, timeZone), "yyyy-MM-dd");
}

/** What a clock in that zone shows ("06:30"). */
export function clockOf(moment: Moment, timeZone: string): string {
  return lightFormat(zoned(moment, timeZone), "HH:mm");
}

/**
 * The instant at which a clock in that zone shows `clock` on `day`. A repeated time resolves to its first occurrence,
 * and a skipped one moves forward. The TZDate constructor resolves both differently depending on the host's zone.
 */
export function instantAt(day: string, clock: string, timeZone: string): string {
  const [year = NaN, month = NaN, date = NaN, hour = NaN, minute = NaN] = `${day}-${clock}`.split(/[-:]/).map(Number);
  const wallTime = Date.UTC(year, month - 1, date, hour, minute);
  const getOffsetMs = (instant: number): number => tzOffset(timeZone, new Date(instant)) * MINUTE_MS;
  const estimate = wallTime - getOffsetMs(wallTime - DAY_MS);
  const corrected = wallTime - getOffsetMs(estimate);
  const isSkipped = corrected + getOffsetMs(corrected) !== wallTime;
  return iso(isSkipped ? estimate : corrected);
}

export function shiftDay(day: string, days: number): string {
  return iso(millis(day) + days * DAY_MS).slice(0, 10);
}

/** Midnight to midnight in that zone, which is 23 or 25 hours when the clocks change. */
export function daySpan(day: string, timeZone: string): Span {
  return { start: instantAt(day, "00:00", timeZone), end: instantAt(shiftDay(day, 1), "00:00", timeZone) };
}

export function liesInFuture(moment: Moment, now: Moment): boolean {
  return millis(moment) > millis(now) + CLOCK_TOLERANCE_MS;
}

export function liesInPast(moment: Moment, now: Moment): boolean {
  return liesInFuture(now, moment);
}

export function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat("de", { timeZone: name });
    // Bare offsets are left out: PostgreSQL reads their sign the other way round.
    return /^[a-z]/i.test(name);
  } catch {
    return false;
  }
}
