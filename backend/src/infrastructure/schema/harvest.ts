import type { Species } from "@waidkreis/contracts/rules/species";
import type { HarvestFacts, HarvestReport, HarvestRevision } from "@waidkreis/contracts/schemas/harvest";
import { boolean, doublePrecision, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users, withGroup } from "./accounts";
import { instant, withCreatedAt, withId } from "./columns";

/** The record outlives the accounts of those who wrote it. */
const withWriter = { userId: uuid().references(() => users.id, { onDelete: "set null" }) };

/** A season is stored as the year it began in, which stays valid when the group changes its first month. */
const withLine = {
  ...withGroup,
  seasonYear: integer().notNull(),
  species: text().$type<Species>().notNull(),
  ageClass: text().notNull(),
};

export const harvestReports = pgTable(
  "harvest_reports",
  {
    ...withId,
    ...withLine,
    ...withWriter,
    sex: text().$type<HarvestFacts["sex"]>().notNull(),
    category: text().$type<HarvestFacts["category"]>().notNull(),
    at: instant().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    remark: text().notNull(),
    count: integer().notNull(),
    // No foreign key: past lists keep a territory that has been deleted, under the name it had.
    territoryId: uuid(),
    territoryName: text(),
    shooterName: text().notNull(),
    weightKg: doublePrecision(),
    tagNumber: text().notNull(),
    roadKill: boolean().notNull(),
    status: text().$type<HarvestReport["status"]>().notNull(),
    ...withCreatedAt,
  },
  (table) => [
    index().on(table.groupId, table.status, table.at, table.id),
    index().on(table.groupId, table.seasonYear, table.at, table.id),
    index().on(table.userId, table.at, table.id),
  ],
);

/** The target and the booked heads of one season, species and class. Its row lock guards the quota. */
export const harvestTallies = pgTable(
  "harvest_tallies",
  {
    ...withLine,
    target: integer(),
    shot: integer().notNull().default(0),
    fallen: integer().notNull().default(0),
    wolfKill: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.seasonYear, table.species, table.ageClass] })],
);

export const harvestRevisions = pgTable(
  "harvest_revisions",
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    ...withGroup,
    reportId: uuid()
      .notNull()
      .references(() => harvestReports.id, { onDelete: "cascade" }),
    ...withWriter,
    action: text().$type<HarvestRevision["action"]>().notNull(),
    before: jsonb().$type<Partial<HarvestFacts>>().notNull(),
    after: jsonb().$type<Partial<HarvestFacts>>().notNull(),
    ...withCreatedAt,
  },
  (table) => [index().on(table.reportId), index().on(table.groupId), index().on(table.userId)],
);

export type HarvestReportRow = typeof harvestReports.$inferSelect;
export type TallyRow = typeof harvestTallies.$inferSelect;
