import { tzOffset } from "@date-fns/tz";
import { millis, MINUTE_MS, type Moment } from "./time";

/** How a group reckons its hunting year. */
export interface HuntingCalendar {
  timeZone: string;
  seasonStartMonth: number;
}

/** The calendar year in which the season of that moment began. */
export function seasonYearOf(moment: Moment, { timeZone, seasonStartMonth }: HuntingCalendar): number {
  const offsetMs = tzOffset(timeZone, new Date(moment)) * MINUTE_MS;
  const wallClock = new Date(millis(moment) + offsetMs);
  return wallClock.getUTCFullYear() - (wallClock.getUTCMonth() + 1 < seasonStartMonth ? 1 : 0);
}

function spanningLabel(year: number): string {
  return `${year}/${String(year + 1).slice(2)}`;
}

/** "2027/28", or "2027" for a hunting year that starts in January. */
export function seasonLabel(year: number, { seasonStartMonth }: HuntingCalendar): string {
  return seasonStartMonth === 1 ? String(year) : spanningLabel(year);
}

export function seasonOf(moment: Moment, calendar: HuntingCalendar): string {
  return seasonLabel(seasonYearOf(moment, calendar), calendar);
}

export function yearOfSeason(label: string): number {
  return Number(label.slice(0, 4));
}

export function isSeason(label: string): boolean {
  return /^(19|2[01])\d\d/.test(label) && (label.length === 4 || label === spanningLabel(yearOfSeason(label)));
}
