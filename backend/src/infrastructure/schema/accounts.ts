import type { PushTopic, Role, UserStatus } from "@waidkreis/contracts/schemas/account";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { Group } from "@waidkreis/contracts/schemas/groups";
import { boolean, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, withCreatedAt, withId } from "./columns";

export const groups = pgTable("groups", {
  ...withId,
  name: text().notNull(),
  type: text().$type<Group["type"]>().notNull(),
  inviteCode: text().notNull().unique("groups_invite_code_unique"),
  timeZone: text().notNull().default("Europe/Berlin"),
  seasonStartMonth: integer().notNull().default(4),
  ...withCreatedAt,
});

/** The column of everything that belongs to a group and goes with it. */
export const withGroup = {
  groupId: uuid()
    .notNull()
    .references(() => groups.id, { onDelete: "cascade" }),
};

export const users = pgTable(
  "users",
  {
    ...withId,
    email: text().notNull().unique(),
    displayName: text().notNull().default(""),
    groupId: uuid().references(() => groups.id),
    role: text().$type<Role>().notNull().default("member"),
    status: text().$type<UserStatus>().notNull().default("pending"),
    pushOptIns: text().array().$type<PushTopic[]>().notNull().default(["news", "documents"]),
    mailAlerts: boolean(),
    language: text().$type<Language>().notNull().default("de"),
    ...withCreatedAt,
  },
  (table) => [index().on(table.groupId)],
);

/** The column of everything that belongs to a user and goes with their account. */
export const withUser = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
};

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    mediaHash: text().notNull().unique("sessions_media_hash_unique"),
    ...withUser,
    lastUsedAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInLinks = pgTable(
  "sign_in_links",
  {
    ...withId,
    email: text().notNull(),
    language: text().$type<Language>().notNull(),
    networkHash: text().notNull(),
    tokenHash: text().unique("sign_in_links_token_hash_unique"),
    codeHash: text(),
    codeTries: integer().notNull().default(0),
    expiresAt: instant(),
    usedAt: instant(),
    ...withCreatedAt,
  },
  (table) => [index().on(table.email), index().on(table.networkHash, table.createdAt)],
);

export const wrongInviteCodes = pgTable("wrong_invite_codes", { ...withUser, ...withCreatedAt }, (table) => [
  index().on(table.userId),
]);

export const invitations = pgTable(
  "invitations",
  { ...withGroup, email: text().notNull(), code: text().notNull(), expiresAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.groupId, table.email, table.code] })],
);

export const claimedIds = pgTable(
  "claimed_ids",
  {
    id: uuid().primaryKey(),
    kind: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: "set null" }),
  },
  (table) => [index().on(table.userId)],
);

export type GroupRow = typeof groups.$inferSelect;
export type UserRow = typeof users.$inferSelect;
