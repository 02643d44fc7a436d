import type { HarvestCategory, HarvestStatistics } from "@waidkreis/contracts/schemas/harvest";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { harvestReports as reports } from "../schema/harvest";
import { territories } from "../schema/map";
import { territoryJoin, territoryName } from "./harvest-repository";

const value = sql.placeholder;

const bookedInSeason = and(
  eq(reports.groupId, value("groupId")),
  eq(reports.seasonYear, value("seasonYear")),
  eq(reports.status, "booked"),
);

function headsOf(category: HarvestCategory): SQL<number> {
  return sql`coalesce(sum(${reports.count}) filter (where ${eq(reports.category, category)}), 0)`.mapWith(Number);
}

const shotsByMonth = prepared((db) =>
  db
    .select({
      month: sql<number>`extract(month from ${reports.at} at time zone ${value("timeZone")})::int`.as("month"),
      species: reports.species,
      ageClass: reports.ageClass,
      shot: headsOf("shot"),
    })
    .from(reports)
    .where(and(bookedInSeason, eq(reports.category, "shot")))
    .groupBy(({ month, species, ageClass }) => [month, species, ageClass])
    .orderBy(({ month, species, ageClass }) => [month, species, ageClass])
    .prepare("shots_by_month"),
);

export function sumShotsByMonth(
  db: Executor,
  season: { groupId: string; seasonYear: number; timeZone: string },
): Promise<HarvestStatistics["thisSeason"]> {
  return shotsByMonth(db).execute(season);
}

const headsByTerritory = prepared((db) =>
  db
    .select({
      territoryId: reports.territoryId,
      territoryName: sql<string | null>`max(${territoryName})`,
      shot: headsOf("shot"),
      fallen: headsOf("fallen"),
      wolfKill: headsOf("wolfKill"),
    })
    .from(reports)
    .leftJoin(territories, territoryJoin)
    .where(bookedInSeason)
    .groupBy(reports.territoryId)
    .orderBy(sql`max(${territoryName})`, reports.territoryId)
    .prepare("heads_by_territory"),
);

export function sumHeadsByTerritory(
  db: Executor,
  season: { groupId: string; seasonYear: number },
): Promise<HarvestStatistics["territories"]> {
  return headsByTerritory(db).execute(season);
}
