import { MEGABYTE } from "@waidkreis/contracts/rules/limits";
import {
  clockOf,
  DAY_MS,
  dayOf,
  HOUR_MS,
  millis,
  MINUTE_MS,
  shiftDay,
  type Moment,
  type Span,
} from "@waidkreis/contracts/rules/time";
import type { TFunction } from "i18next";

/** Each date function takes an instant, which it shows in the group's zone, or a calendar day ("2027-04-01"). */
export interface Format {
  timeZone: string;
  today(): string;
  /** 01.04.2027 */
  date(moment: Moment): string;
  /** Heute, Morgen, Gestern, or Do., 1. Apr., with the year if it is another */
  day(moment: Moment): string;
  /** Any other wording of the day. */
  dayAs(moment: Moment, options: Intl.DateTimeFormatOptions): string;
  /** 06:30 */
  time(moment: Moment): string;
  /** Heute · 06:30 */
  dayAndTime(moment: Moment): string;
  /** Heute · 06:00–09:00, naming both days if they differ */
  span(span: Span): string;
  /** vor 3 Std. */
  ago(moment: Moment): string;
  number(value: number, maximumFractionDigits?: number): string;
  euros(value: number): string;
  bytes(value: number): string;
}

/** Joins the facts that are there with middle dots. */
export function dotted(...facts: (string | number | false | null | undefined)[]): string {
  return facts.filter((fact) => fact || fact === 0).join(" · ");
}

export function createFormat(language: string, timeZone: string, t: TFunction): Format {
  const locale = language === "de" ? "de-DE" : "en-GB";
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const today = (): string => dayOf(Date.now(), timeZone);
  const calendarDay = (moment: Moment): string =>
    typeof moment === "string" && moment.length === 10 ? moment : dayOf(moment, timeZone);
  const time = (moment: Moment): string => clockOf(moment, timeZone);
  const number = (value: number, maximumFractionDigits = 1): string =>
    value.toLocaleString(locale, { maximumFractionDigits });

  function dayAs(moment: Moment, options: Intl.DateTimeFormatOptions): string {
    const key = JSON.stringify(options);
    const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
    dateFormats.set(key, format);
    return format.format(millis(calendarDay(moment)));
  }

  function day(moment: Moment): string {
    const [that, now] = [calendarDay(moment), today()];
    if (that === now) return t("common.today");
    if (that === shiftDay(now, 1)) return t("common.tomorrow");
    if (that === shiftDay(now, -1)) return t("common.yesterday");
    return dayAs(that, {
      weekday: "short",
      day: "numeric",
      month: "short",
      year: that.slice(0, 4) === now.slice(0, 4) ? undefined : "numeric",
    });
  }

  return {
    timeZone,
    today,
    day,
    dayAs,
    time,
    number,
    date: (moment) => dayAs(moment, { day: "2-digit", month: "2-digit", year: "numeric" }),
    dayAndTime: (moment) => dotted(day(moment), time(moment)),
    span: ({ start, end }) =>
      calendarDay(start) === calendarDay(end)
        ? dotted(day(start), `${time(start)}–${time(end)}`)
        : `${day(start)} ${time(start)} – ${day(end)} ${time(end)}`,
    ago(moment) {
      const age = Date.now() - millis(moment);
      if (age < MINUTE_MS) return t("common.ago.now");
      if (age < HOUR_MS) return t("common.ago.minutes", { count: Math.floor(age / MINUTE_MS) });
      if (age < DAY_MS) return t("common.ago.hours", { count: Math.floor(age / HOUR_MS) });
      return t("common.ago.days", { count: Math.floor(age / DAY_MS) });
    },
    euros: (value) =>
      value.toLocaleString(locale, {
        style: "currency",
        currency: "EUR",
        minimumFractionDigits: Number.isInteger(value) ? 0 : 2,
      }),
    bytes: (value) => (value < MEGABYTE ? `${number(Math.ceil(value / 1024))} KB` : `${number(value / MEGABYTE)} MB`),
  };
}
