import type { PushTopic } from "@waidkreis/contracts/schemas/account";
import type { NoticeKind } from "@waidkreis/contracts/schemas/notices";
import { sql } from "drizzle-orm";
import { boolean, date, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { withGroup, withUser } from "./accounts";
import { instant, withCreatedAt, withId } from "./columns";

/** What is said, stored once however many hear it. */
export const messages = pgTable(
  "messages",
  {
    ...withId,
    ...withGroup,
    kind: text().$type<NoticeKind>().notNull(),
    topic: text().$type<PushTopic>(),
    targetId: uuid().notNull(),
    title: text().notNull().default(""),
    detail: text().notNull().default(""),
    at: instant(),
    awaitsFanOut: boolean().notNull().default(false),
    ...withCreatedAt,
  },
  (table) => [index().on(table.targetId), index().on(table.groupId)],
);

/** One person's copy of a message. */
export const notices = pgTable(
  "notices",
  {
    ...withId,
    ...withUser,
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: "cascade" }),
    alert: boolean().notNull().default(false),
    read: boolean().notNull().default(false),
    ...withCreatedAt,
  },
  (table) => [
    index().on(table.messageId),
    index().on(table.userId, table.createdAt, table.id),
    index("notices_unread_index")
      .on(table.userId)
      .where(sql`not read`),
  ],
);

/** Kept apart from the notices, so that deleting a post gives no push back. */
export const pushCounts = pgTable(
  "push_counts",
  { ...withUser, day: date().notNull(), count: integer().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.day] })],
);

export const pushDevices = pgTable(
  "push_devices",
  { token: text().primaryKey(), ...withUser, registeredAt: instant().notNull() },
  (table) => [index().on(table.userId)],
);

/** The token in every alert mail to one user. It can stop those mails and nothing else, and never expires. */
export const mailStopTokens = pgTable(
  "mail_stop_tokens",
  { ...withUser, token: text().notNull().unique() },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export type NewMessage = typeof messages.$inferInsert;
