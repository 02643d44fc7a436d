import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import { sql } from "drizzle-orm";
import { check, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { withGroup, withUser } from "./accounts";
import { instant, withId } from "./columns";
import { events } from "./events";
import { facilities } from "./map";

/** The constraint against overlaps, which Drizzle cannot declare, is in `migrations/0001_constraints.sql`. */
export const reservations = pgTable(
  "reservations",
  {
    ...withId,
    ...withGroup,
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id, { onDelete: "cascade" }),
    ...withUser,
    start: instant().notNull(),
    end: instant().notNull(),
    status: text().$type<Reservation["status"]>().notNull().default("active"),
    eventId: uuid().references(() => events.id, { onDelete: "cascade" }),
    guestName: text(),
  },
  (table) => [
    index().on(table.groupId, table.end),
    index().on(table.userId, table.end),
    index().on(table.facilityId, table.end),
    index()
      .on(table.eventId)
      .where(sql`${table.eventId} is not null`),
    // An empty range overlaps nothing, so it would slip past that constraint.
    check("reservations_take_time", sql`${table.start} < ${table.end}`),
  ],
);

export type NewReservationRow = typeof reservations.$inferInsert;
