import { centreOf, hectaresOf, type Shape } from "@waidkreis/contracts/rules/polygon";
import { iso, type Moment } from "@waidkreis/contracts/rules/time";
import type { Point } from "@waidkreis/contracts/schemas/common";
import type { NewTerritory } from "@waidkreis/contracts/schemas/territories";
import { eq, sql } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { territories, type TerritoryRow } from "../schema/map";
import { groupRecords } from "./group-records";

export const territoryRecords = groupRecords(territories, territories.name);

/** The columns that follow from a shape. They are stored so that finding a group's centre reads no boundary. */
export function measured(
  shape: Shape,
  now: Moment,
): Pick<TerritoryRow, "hectares" | "centreLat" | "centreLng" | "updatedAt"> {
  const { lat, lng } = centreOf(shape);
  return { hectares: hectaresOf(shape), centreLat: lat, centreLng: lng, updatedAt: iso(now) };
}

export async function insertTerritories(
  db: Executor,
  groupId: string,
  items: NewTerritory[],
  now: Moment,
): Promise<TerritoryRow[]> {
  const rows = items.map((item) => ({ ...item, ...measured(item, now), groupId }));
  return rows.length > 0 ? db.insert(territories).values(rows).returning() : [];
}

const weightedCentre = {
  lat: sql<number>`sum(${territories.centreLat} * ${territories.hectares}) / sum(${territories.hectares})`,
  lng: sql<number>`sum(${territories.centreLng} * ${territories.hectares}) / sum(${territories.hectares})`,
};

const centreOfGroup = prepared((db) =>
  db
    .select(weightedCentre)
    .from(territories)
    .where(eq(territories.groupId, sql.placeholder("groupId")))
    .groupBy(territories.groupId)
    .prepare("centre_of_group"),
);

/** The area-weighted centre of all territories. A group without any has none. */
export async function groupCentre(db: Executor, groupId: string): Promise<Point | undefined> {
  return (await centreOfGroup(db).execute({ groupId }))[0];
}

export function listGroupCentres(db: Executor): Promise<(Point & { groupId: string })[]> {
  return db
    .select({ groupId: territories.groupId, ...weightedCentre })
    .from(territories)
    .groupBy(territories.groupId);
}
