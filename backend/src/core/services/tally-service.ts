import { addedShots, bookedHeads, classKey, overviewOf, totalsOf } from "@waidkreis/contracts/rules/harvest-totals";
import { seasonLabel, seasonYearOf, yearOfSeason, type HuntingCalendar } from "@waidkreis/contracts/rules/season";
import { admitsShots, headsFree } from "@waidkreis/contracts/rules/traffic-light";
import type { HarvestLine, HarvestTarget } from "@waidkreis/contracts/schemas/harvest";
import { only, type Executor } from "../../infrastructure/database";
import { reportRecords } from "../../infrastructure/repositories/harvest-repository";
import {
  addToTally,
  holdCalendar,
  listTallies,
  lockHarvest,
  storeTarget,
  type Tally,
} from "../../infrastructure/repositories/tally-repository";
import type { HarvestReportRow } from "../../infrastructure/schema/harvest";
import type { Actor, Context } from "../context";
import { found, invalid, Refusal } from "../refusal";

/** Refuses a season that this group does not write that way: "2027" could mean either of two seasons. */
export function readSeason(season: string, calendar: HuntingCalendar): number {
  const year = yearOfSeason(season);
  if (seasonLabel(year, calendar) !== season) throw invalid({ season: "season" });
  return year;
}

function count(tx: Executor, report: HarvestReportRow, sign: 1 | -1): Promise<Tally> {
  return addToTally(tx, report, totalsOf({ category: report.category, count: sign * bookedHeads(report) }));
}

/**
 * Makes the tallies follow a changed report. If that added shots past their target, it returns the refusal,
 * and the caller must throw it or take the change back.
 */
export async function recount(
  tx: Executor,
  before: HarvestReportRow,
  after: HarvestReportRow,
): Promise<Refusal | undefined> {
  await count(tx, before, -1);
  return getQuotaRefusal(await count(tx, after, 1), addedShots(before, after));
}

/** Returns a refusal if `addedShotCount`, which the tally already includes, exceeds the tally's target. */
export function getQuotaRefusal({ target, shot }: Tally, addedShotCount: number): Refusal | undefined {
  const quota = { target, shot: shot - addedShotCount };
  if (target === null || admitsShots(quota, addedShotCount)) return undefined;
  return new Refusal("targetExceeded", { ...quota, target, free: headsFree(quota) });
}

/** Files every report under its season anew. It belongs in the transaction that changes the group's hunting year. */
export async function realignSeasons(tx: Executor, groupId: string): Promise<void> {
  const calendar = found(await lockHarvest(tx, groupId));
  for (const report of await reportRecords.list(tx, groupId)) {
    const seasonYear = seasonYearOf(report.at, calendar);
    if (seasonYear === report.seasonYear) continue;
    await reportRecords.update(tx, groupId, report.id, { seasonYear });
    // Like a lowered target, this may leave a count above its target.
    await recount(tx, report, { ...report, seasonYear });
  }
}

export function setTarget(
  { db }: Context,
  { groupId }: Actor,
  { season, target, ...line }: HarvestTarget,
): Promise<HarvestLine> {
  return db.transaction(async (tx) => {
    const seasonYear = readSeason(season, found(await holdCalendar(tx, groupId)));
    return only(overviewOf([await storeTarget(tx, { ...line, groupId, seasonYear }, target)]));
  });
}

/** Never lowers a target, and sets none where there is none. */
export async function raiseTarget(tx: Executor, report: HarvestReportRow, heads: number): Promise<void> {
  const tallies = await listTallies(tx, report.groupId, report.seasonYear);
  const target = tallies.find((tally) => classKey(tally) === classKey(report))?.target ?? Infinity;
  if (heads > target) await storeTarget(tx, report, heads);
}

/** Fills in last season's targets wherever this season has none, and returns how many. */
export function copyTargets({ db }: Context, { groupId }: Actor, season: string): Promise<number> {
  return db.transaction(async (tx) => {
    const seasonYear = readSeason(season, found(await lockHarvest(tx, groupId)));
    const plannedIn = async (year: number): Promise<Tally[]> =>
      (await listTallies(tx, groupId, year)).filter(({ target }) => target !== null);
    const planned = new Set((await plannedIn(seasonYear)).map(classKey));
    const missing = (await plannedIn(seasonYear - 1)).filter((line) => !planned.has(classKey(line)));
    for (const line of missing) await storeTarget(tx, { ...line, groupId, seasonYear }, line.target);
    return missing.length;
  });
}
