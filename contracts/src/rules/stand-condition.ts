import type { Facility } from "../schemas/facilities";
import { dayOf } from "./time";

/** What may be wrong with a facility, gravest first. */
export const CONCERNS = ["closed", "defective", "overdue"] as const;
export type Concern = (typeof CONCERNS)[number];

type Checked = Pick<Facility, "type" | "checkedOn" | "createdAt">;

/** Only hides are sat on, so only they are reservable unless said otherwise, and only they need the yearly check. */
export function isStand({ type }: Pick<Facility, "type">): boolean {
  return type === "hide";
}

/** The last day for the next safety check: a year after the latest one, or after the stand was entered. */
export function checkDueOn(facility: Checked, timeZone: string): string | null {
  if (!isStand(facility)) return null;
  const since = facility.checkedOn ?? dayOf(facility.createdAt, timeZone);
  return `${Number(since.slice(0, 4)) + 1}${since.slice(4).replace("-02-29", "-02-28")}`;
}

export function concernsOf(
  facility: Checked & Pick<Facility, "closed">,
  hasDefect: boolean,
  today: string,
  timeZone: string,
): Concern[] {
  const overdue = (checkDueOn(facility, timeZone) ?? today) < today;
  const applies = { closed: facility.closed, defective: hasDefect, overdue };
  return CONCERNS.filter((concern) => applies[concern]);
}
