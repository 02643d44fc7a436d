import type { HarvestRevision, HarvestTotals } from "@waidkreis/contracts/schemas/harvest";
import { and, desc, eq, getTableColumns, ne, sql, type Placeholder } from "drizzle-orm";
import { only, prepared, type Executor } from "../database";
import { users } from "../schema/accounts";
import { harvestReports as reports, harvestRevisions, type HarvestReportRow } from "../schema/harvest";
import { territories } from "../schema/map";
import { groupRecords } from "./group-records";
import { readCursor, type Position } from "./paging";
import { prepareTallyIncrement, type Tally } from "./tally-repository";

export type NamedReport = HarvestReportRow & { userName: string | null };

const CRITERIA = ["groupId", "id", "seasonYear", "status", "userId", "species", "category", "territoryId"] as const;
type Criterion = (typeof CRITERIA)[number];
type Criteria = Partial<Pick<HarvestReportRow, Criterion>> & { groupId: string };
type Search = (db: Executor) => { execute(values: Record<string, unknown>): Promise<NamedReport[]> };

const value = sql.placeholder;
const columns = getTableColumns(reports);
export const territoryJoin = and(eq(territories.id, reports.territoryId), eq(territories.groupId, reports.groupId));
/** The territory's current name, or the stored one if it has been deleted. */
export const territoryName = sql<string | null>`coalesce(${territories.name}, ${reports.territoryName})`;

export const reportRecords = groupRecords(reports);

// One statement for each mix of criteria in use, so that each is planned on the index that fits it.
const searches = new Map<string, Search>();

function searchBy(used: Criterion[]): Search {
  const name = `harvest_search_${used.map((criterion) => CRITERIA.indexOf(criterion)).join("")}`;
  const search =
    searches.get(name) ??
    prepared((db) =>
      db
        .select({ ...columns, territoryName, userName: users.displayName })
        .from(reports)
        .leftJoin(users, eq(users.id, reports.userId))
        .leftJoin(territories, territoryJoin)
        .where(
          and(
            ...used.map((criterion) => eq(reports[criterion], value(criterion))),
            sql`(${reports.at}, ${reports.id}) < (${value("belowAt")}, ${value("belowId")})`,
          ),
        )
        .orderBy(desc(reports.at), desc(reports.id))
        .limit(value("limit"))
        .prepare(name),
    );
  searches.set(name, search);
  return search;
}

/** Newest first. Without a limit it is all of them. */
export function searchReports(
  db: Executor,
  criteria: Criteria,
  below: Position = readCursor(undefined),
  limit: number | null = null,
): Promise<NamedReport[]> {
  const search = searchBy(CRITERIA.filter((criterion) => criteria[criterion] !== undefined));
  return search(db).execute({ ...criteria, belowAt: below.at, belowId: below.id, limit });
}

const insertAndCount = prepared((db) => {
  const placeholders = Object.fromEntries(Object.keys(columns).map((name) => [name, value(name)]));
  const insert = db.insert(reports).values(placeholders as Record<keyof HarvestReportRow, Placeholder>);
  return prepareTallyIncrement(db.with(db.$with("inserted").as(insert)), "harvest_insert_and_count");
});

/** Inserts `report` and adds `increments` to its tally in one round trip. Returns the updated tally. */
export async function insertAndCountReport(
  tx: Executor,
  report: HarvestReportRow,
  increments: HarvestTotals,
): Promise<Tally> {
  return only(await insertAndCount(tx).execute({ ...report, ...increments }));
}

// Reading the whole territory would bring its boundary along.
const nameOfTerritory = prepared((db) =>
  db
    .select({ name: territories.name })
    .from(territories)
    .where(and(eq(territories.groupId, value("groupId")), eq(territories.id, value("id"))))
    .prepare("name_of_territory"),
);

export async function findTerritoryName(db: Executor, groupId: string, id: string): Promise<string | undefined> {
  return (await nameOfTerritory(db).execute({ groupId, id }))[0]?.name;
}

export async function storeTerritoryName(tx: Executor, groupId: string, id: string, name: string): Promise<void> {
  await tx
    .update(reports)
    .set({ territoryName: name })
    .where(and(eq(reports.groupId, groupId), eq(reports.territoryId, id), ne(reports.territoryName, name)));
}

export function countWaitingShots(db: Executor, groupId: string): Promise<number> {
  return db.$count(reports, and(eq(reports.groupId, groupId), eq(reports.status, "waiting")));
}

export async function insertRevision(tx: Executor, revision: typeof harvestRevisions.$inferInsert): Promise<void> {
  await tx.insert(harvestRevisions).values(revision);
}

const revisionsOfReport = prepared((db) => {
  const { id, action, before, after, createdAt, userId, reportId } = harvestRevisions;
  return db
    .select({ id, action, before, after, createdAt, userName: users.displayName })
    .from(harvestRevisions)
    .leftJoin(users, eq(users.id, userId))
    .where(eq(reportId, value("reportId")))
    .orderBy(id)
    .prepare("revisions_of_report");
});

export function listRevisions(db: Executor, reportId: string): Promise<HarvestRevision[]> {
  return revisionsOfReport(db).execute({ reportId });
}
