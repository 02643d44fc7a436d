import type { HarvestFacts, HarvestLine, HarvestReport, HarvestTotals } from "../schemas/harvest";
import { yearOfSeason } from "./season";
import { ALL_SPECIES, classesOf, UNKNOWN_CLASS } from "./species";
import { lightOf, type Quota } from "./traffic-light";

export type GameClass = Pick<HarvestFacts, "species" | "ageClass">;
type Heads = Pick<HarvestFacts, "category" | "count">;
type Entry = GameClass & Heads & Pick<HarvestReport, "status"> & { seasonYear: number };

const NO_HEADS: HarvestTotals = { shot: 0, fallen: 0, wolfKill: 0 };

export function classKey({ species, ageClass }: GameClass): string {
  return `${species}.${ageClass}`;
}

const RANKS = new Map(
  ALL_SPECIES.flatMap((species) =>
    [...classesOf(species), UNKNOWN_CLASS].map((ageClass) => classKey({ species, ageClass })),
  ).map((key, rank) => [key, rank]),
);

export function totalsOf({ category, count }: Heads): HarvestTotals {
  return { ...NO_HEADS, [category]: count };
}

export function sumTotals(parts: HarvestTotals[]): HarvestTotals {
  const sum = (category: keyof HarvestTotals): number => parts.reduce((heads, part) => heads + part[category], 0);
  return { shot: sum("shot"), fallen: sum("fallen"), wolfKill: sum("wolfKill") };
}

function toHarvestLine({ species, ageClass, target, shot, fallen, wolfKill }: Omit<HarvestLine, "light">): HarvestLine {
  return { species, ageClass, target, shot, fallen, wolfKill, light: lightOf({ target, shot }) };
}

/** The lines of an overview: each with its light, in the catalogue's order. */
export function overviewOf(tallies: Omit<HarvestLine, "light">[]): HarvestLine[] {
  return tallies
    .map((tally) => ({ rank: RANKS.get(classKey(tally)) ?? 0, tally }))
    .sort((one, other) => one.rank - other.rank)
    .map(({ tally }) => toHarvestLine(tally));
}

/** An overview leaves out a class with neither target nor reports. */
export function lineFor(lines: HarvestLine[], { species, ageClass }: GameClass): HarvestLine {
  const listed = lines.find((line) => line.species === species && line.ageClass === ageClass);
  return listed ?? { species, ageClass, target: null, light: "grey", ...NO_HEADS };
}

/** The overview as it is once these reports count too. */
export function withReports(lines: HarvestLine[], reports: (GameClass & Heads)[]): HarvestLine[] {
  const byClass = new Map(lines.map((line) => [classKey(line), line]));
  for (const report of reports) {
    const line = byClass.get(classKey(report)) ?? lineFor([], report);
    byClass.set(classKey(report), { ...line, ...sumTotals([line, totalsOf(report)]) });
  }
  return overviewOf([...byClass.values()]);
}

export function bookedHeads({ status, count }: Entry): number {
  return status === "booked" ? count : 0;
}

/** The shots that a new or changed report adds to its season and class. Only these need room under the target. */
export function addedShots(before: Entry | undefined, after: Entry): number {
  if (after.category !== "shot") return 0;
  const countedThere =
    before?.category === "shot" && before.seasonYear === after.seasonYear && classKey(before) === classKey(after);
  return bookedHeads(after) - (countedThere ? bookedHeads(before) : 0);
}

type CountedReport = Pick<HarvestReport, "species" | "ageClass" | "category" | "count" | "status" | "season">;

/** `addedShots` for reports as the API returns them, with a season label. */
export function countAddedShots(previous: CountedReport | undefined, report: CountedReport): number {
  return addedShots(previous && { ...previous, seasonYear: yearOfSeason(previous.season) }, {
    ...report,
    seasonYear: yearOfSeason(report.season),
  });
}

/** The sum of all targets, and the shots that count against them. */
export function jointQuota(lines: HarvestLine[]): Quota {
  const planned = lines.filter(({ target }) => target !== null);
  const target = planned.reduce((heads, line) => heads + (line.target ?? 0), 0);
  return { target: planned.length > 0 ? target : null, shot: sumTotals(planned).shot };
}
