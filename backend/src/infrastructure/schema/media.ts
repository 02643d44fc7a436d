import type { MediaKind } from "@waidkreis/contracts/schemas/media";
import { doublePrecision, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { groups, users } from "./accounts";
import { withCreatedAt } from "./columns";

/** The record that a file is attached to. */
export interface FileOwner {
  kind: "facility" | "defect" | "news" | "document" | "board" | "advert";
  id: string;
}

// Neither reference cascades: a row must outlast its file, or nothing would know to remove that.
export const mediaFiles = pgTable(
  "media_files",
  {
    key: uuid().primaryKey(),
    uploaderId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Null for an advertiser's file. */
    groupId: uuid().references(() => groups.id, { onDelete: "set null" }),
    kind: text().$type<MediaKind>().notNull(),
    contentType: text().notNull(),
    sizeBytes: integer().notNull(),
    thumbnailBytes: integer().notNull(),
    width: integer(),
    height: integer(),
    seconds: doublePrecision(),
    ...withCreatedAt,
  },
  (table) => [index().on(table.groupId), index().on(table.uploaderId)],
);

export const attachments = pgTable(
  "attachments",
  {
    ownerId: uuid().notNull(),
    ownerKind: text().$type<FileOwner["kind"]>().notNull(),
    key: uuid()
      .notNull()
      .references(() => mediaFiles.key, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.key] }), index().on(table.key)],
);

export type MediaRow = typeof mediaFiles.$inferSelect;
