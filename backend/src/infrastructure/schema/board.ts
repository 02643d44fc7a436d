import type { Species } from "@waidkreis/contracts/rules/species";
import type { Post, PostKind } from "@waidkreis/contracts/schemas/board";
import { isNotNull } from "drizzle-orm";
import { boolean, doublePrecision, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { users, withGroup, withUser } from "./accounts";
import { instant, withCreatedAt, withId } from "./columns";

export const boardPosts = pgTable(
  "board_posts",
  {
    ...withId,
    ...withGroup,
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    kind: text().$type<PostKind>().notNull(),
    status: text().$type<Post["status"]>().notNull(),
    anonymous: boolean().notNull().default(false),
    title: text().notNull().default(""),
    body: text().notNull().default(""),
    mediaKeys: uuid().array().notNull().default([]),
    videoId: uuid(),
    species: text().$type<Species>(),
    sightedAt: instant(),
    inTerritory: boolean(),
    count: integer(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    cut: text().notNull().default(""),
    weightKg: doublePrecision(),
    wholeCarcass: boolean(),
    pricePerKg: doublePrecision(),
    price: doublePrecision(),
    offerOrRequest: text().$type<NonNullable<Post["offerOrRequest"]>>(),
    contactPhone: text().notNull().default(""),
    contactEmail: text().notNull().default(""),
    done: boolean().notNull().default(false),
    ...withCreatedAt,
  },
  (table) => [
    index().on(table.groupId, table.kind, table.createdAt, table.id),
    index().on(table.groupId, table.createdAt, table.id),
    index().on(table.groupId, table.sightedAt).where(isNotNull(table.sightedAt)),
    index().on(table.authorId, table.kind),
  ],
);

export const registerEntries = pgTable(
  "register_entries",
  {
    ...withId,
    ...withGroup,
    ...withUser,
    approved: boolean().notNull().default(false),
    declined: boolean().notNull().default(false),
    ...withCreatedAt,
  },
  (table) => [unique("register_entries_one_per_member").on(table.userId, table.groupId), index().on(table.groupId)],
);

export type PostRow = typeof boardPosts.$inferSelect;
export type RegisterRow = typeof registerEntries.$inferSelect;
