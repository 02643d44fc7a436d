import { overviewOf } from "@waidkreis/contracts/rules/harvest-totals";
import { seasonLabel, seasonYearOf } from "@waidkreis/contracts/rules/season";
import type { List } from "@waidkreis/contracts/schemas/common";
import type {
  HarvestFilter,
  HarvestLine,
  HarvestListQuery,
  HarvestReport,
  HarvestStatistics,
} from "@waidkreis/contracts/schemas/harvest";
import type { Executor } from "../../infrastructure/database";
import { findGroup } from "../../infrastructure/repositories/group-repository";
import {
  findTerritoryName,
  searchReports,
  type NamedReport,
} from "../../infrastructure/repositories/harvest-repository";
import { sumHeadsByTerritory, sumShotsByMonth } from "../../infrastructure/repositories/harvest-statistics-repository";
import { PAGE_FETCH, readCursor } from "../../infrastructure/repositories/paging";
import { listTallies } from "../../infrastructure/repositories/tally-repository";
import type { Actor, Context } from "../context";
import { reportResponse, type HarvestList } from "../factories/harvest-factory";
import { pageOf } from "../factories/list-factory";
import { found, Refusal } from "../refusal";
import { readSeason } from "./tally-service";

function askedYear({ now }: Context, actor: Actor, season: string | undefined): number {
  return season ? readSeason(season, actor) : seasonYearOf(now(), actor);
}

/** A report of any status, for its author or an admin. */
export async function readReport(db: Executor, actor: Actor, id: string): Promise<NamedReport> {
  const report = found((await searchReports(db, { groupId: actor.groupId, id }))[0]);
  if (actor.role !== "admin" && report.userId !== actor.id) throw new Refusal("notAllowed");
  return report;
}

export async function listReports({ db }: Context, actor: Actor, filter: HarvestFilter): Promise<List<HarvestReport>> {
  const { season, status, author, cursor, ...facts } = filter;
  const criteria = {
    ...facts,
    groupId: actor.groupId,
    seasonYear: season ? readSeason(season, actor) : undefined,
    status: status === "any" ? undefined : status,
    userId: author === "anyone" && actor.role === "admin" ? undefined : actor.id,
  };
  const rows = await searchReports(db, criteria, readCursor(cursor), PAGE_FETCH);
  return pageOf(
    rows.map((row) => reportResponse(row, actor)),
    (last) => last,
  );
}

export async function readOverview(context: Context, actor: Actor, season: string | undefined): Promise<HarvestLine[]> {
  return overviewOf(await listTallies(context.db, actor.groupId, askedYear(context, actor, season)));
}

export async function readStatistics(
  context: Context,
  actor: Actor,
  season: string | undefined,
): Promise<HarvestStatistics> {
  const asked = { groupId: actor.groupId, timeZone: actor.timeZone, seasonYear: askedYear(context, actor, season) };
  const [thisSeason, lastSeason, territories] = await Promise.all([
    sumShotsByMonth(context.db, asked),
    sumShotsByMonth(context.db, { ...asked, seasonYear: asked.seasonYear - 1 }),
    sumHeadsByTerritory(context.db, asked),
  ]);
  return { thisSeason, lastSeason, territories };
}

export async function compileList(
  context: Context,
  actor: Actor,
  { season, territoryId }: HarvestListQuery,
): Promise<HarvestList> {
  const { db } = context;
  const { groupId, language, timeZone } = actor;
  const seasonYear = askedYear(context, actor, season);
  const newestFirst = await searchReports(db, { groupId, seasonYear, territoryId, status: "booked" });
  return {
    groupName: found(await findGroup(db, groupId)).name,
    territoryName:
      territoryId && found(newestFirst[0]?.territoryName ?? (await findTerritoryName(db, groupId, territoryId))),
    season: seasonLabel(seasonYear, actor),
    reports: newestFirst.toReversed(),
    language,
    timeZone,
    madeAt: context.now(),
  };
}
