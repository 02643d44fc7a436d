import type { Point } from "@waidkreis/contracts/schemas/common";
import type { FacilityType } from "@waidkreis/contracts/schemas/facilities";
import { boolean, date, doublePrecision, index, json, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users, withGroup } from "./accounts";
import { instant, withCreatedAt, withId } from "./columns";

export const territories = pgTable(
  "territories",
  {
    ...withId,
    ...withGroup,
    name: text().notNull(),
    polygon: json().$type<Point[]>().notNull(),
    holes: json().$type<Point[][]>().notNull(),
    hectares: doublePrecision().notNull(),
    centreLat: doublePrecision().notNull(),
    centreLng: doublePrecision().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.groupId)],
);

export const facilities = pgTable(
  "facilities",
  {
    ...withId,
    ...withGroup,
    type: text().$type<FacilityType>().notNull(),
    name: text().notNull(),
    description: text().notNull().default(""),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    photoKeys: uuid().array().notNull().default([]),
    reservable: boolean().notNull(),
    closed: boolean().notNull().default(false),
    closedReason: text().notNull().default(""),
    checkedOn: date(),
    ...withCreatedAt,
  },
  (table) => [index().on(table.groupId)],
);

/** What is noted about a facility goes with it, but outlasts its author's account: the rung stays broken. */
const noteOnFacility = {
  ...withId,
  ...withGroup,
  facilityId: uuid()
    .notNull()
    .references(() => facilities.id, { onDelete: "cascade" }),
  userId: uuid().references(() => users.id, { onDelete: "set null" }),
  ...withCreatedAt,
};

export const defects = pgTable(
  "defects",
  { ...noteOnFacility, description: text().notNull(), photoKeys: uuid().array().notNull() },
  (table) => [index().on(table.groupId), index().on(table.facilityId), index().on(table.userId)],
);

export const safetyChecks = pgTable(
  "safety_checks",
  { ...noteOnFacility, checkedOn: date().notNull(), note: text().notNull() },
  (table) => [index().on(table.groupId), index().on(table.facilityId), index().on(table.userId)],
);

export type TerritoryRow = typeof territories.$inferSelect;
export type FacilityRow = typeof facilities.$inferSelect;
