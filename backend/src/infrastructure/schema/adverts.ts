import { boolean, date, doublePrecision, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users, withGroup } from "./accounts";
import { withCreatedAt, withId } from "./columns";

export const adverts = pgTable(
  "adverts",
  {
    ...withId,
    advertiserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    advertiserName: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    imageKey: uuid(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    submitted: boolean().notNull().default(false),
    revision: integer().notNull().default(0),
    ...withCreatedAt,
  },
  (table) => [index().on(table.advertiserId), index().on(table.endDate, table.lat)],
);

export const advertVerdicts = pgTable(
  "advert_verdicts",
  {
    advertId: uuid()
      .notNull()
      .references(() => adverts.id, { onDelete: "cascade" }),
    ...withGroup,
    approved: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.advertId, table.groupId] }), index().on(table.groupId)],
);

export type AdvertRow = typeof adverts.$inferSelect;
export type VerdictRow = typeof advertVerdicts.$inferSelect;
