import type { HarvestLine, HarvestStatistics } from "../schemas/harvest";
import { jointQuota, lineFor, type GameClass } from "./harvest-totals";
import type { HuntingCalendar } from "./season";
import type { Species } from "./species";

export interface Course {
  /** The calendar months, from the first of the hunting year. */
  months: number[];
  target: number | null;
  /** The heads shot by the end of each month. */
  thisSeason: number[];
  lastSeason: number[];
}

/** Where targets are set, only their classes count: otherwise a good duck day would fulfil the roe deer plan. */
export function courseOf(
  statistics: HarvestStatistics,
  lines: HarvestLine[],
  { seasonStartMonth }: HuntingCalendar,
  species?: Species,
): Course {
  const months = Array.from({ length: 12 }, (_, index) => ((seasonStartMonth - 1 + index) % 12) + 1);
  const chosen = (game: GameClass): boolean => !species || game.species === species;
  const { target } = jointQuota(lines.filter(chosen));

  function addedUp(rows: HarvestStatistics["thisSeason"]): number[] {
    const counted = rows.filter((row) => chosen(row) && (target === null || lineFor(lines, row).target !== null));
    return months.map((_, index) =>
      counted.reduce((heads, { month, shot }) => heads + (months.indexOf(month) <= index ? shot : 0), 0),
    );
  }

  return { months, target, thisSeason: addedUp(statistics.thisSeason), lastSeason: addedUp(statistics.lastSeason) };
}
