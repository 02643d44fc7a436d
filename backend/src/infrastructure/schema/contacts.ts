import { index, pgTable, text } from "drizzle-orm/pg-core";
import { withGroup } from "./accounts";
import { withId } from "./columns";

export const contacts = pgTable(
  "contacts",
  {
    ...withId,
    ...withGroup,
    role: text().notNull(),
    name: text().notNull(),
    phone: text().notNull(),
    email: text().notNull(),
    note: text().notNull(),
  },
  (table) => [index().on(table.groupId)],
);
