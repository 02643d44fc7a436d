import { seasonLabel, type HuntingCalendar } from "@waidkreis/contracts/rules/season";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import type { NamedReport } from "../../infrastructure/repositories/harvest-repository";

export function reportResponse({ seasonYear, ...report }: NamedReport, calendar: HuntingCalendar): HarvestReport {
  return { ...report, season: seasonLabel(seasonYear, calendar) };
}

/** A season's booked reports, oldest first, with what it takes to print them. */
export interface HarvestList {
  groupName: string;
  /** Set when the list is of one territory. */
  territoryName?: string;
  season: string;
  reports: NamedReport[];
  language: Language;
  timeZone: string;
  madeAt: Date;
}
