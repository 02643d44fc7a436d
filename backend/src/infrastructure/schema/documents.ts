import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { withGroup } from "./accounts";
import { instant, withId } from "./columns";

export const documents = pgTable(
  "documents",
  {
    ...withId,
    ...withGroup,
    folder: text().notNull(),
    title: text().notNull(),
    fileKey: uuid().notNull(),
    contentType: text().notNull(),
    sizeBytes: integer().notNull(),
    uploadedAt: instant().notNull(),
  },
  (table) => [index().on(table.groupId, table.uploadedAt)],
);
