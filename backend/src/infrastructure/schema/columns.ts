import { iso } from "@waidkreis/contracts/rules/time";
import { sql } from "drizzle-orm";
import { customType, uuid } from "drizzle-orm/pg-core";

/** A point in time, which the code handles as an ISO 8601 string in UTC, as on the wire. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  // Prepared statements hand a null through here too.
  toDriver: (value) => value && iso(value),
  fromDriver: iso,
});

export const withId = { id: uuid().primaryKey().defaultRandom() };
export const withCreatedAt = {
  createdAt: instant()
    .notNull()
    .default(sql`now()`),
};
