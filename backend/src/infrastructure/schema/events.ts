import type { GroupEvent, ReplyAnswer } from "@waidkreis/contracts/schemas/events";
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { withGroup, withUser } from "./accounts";
import { instant, withId } from "./columns";

export const events = pgTable(
  "events",
  {
    ...withId,
    ...withGroup,
    title: text().notNull(),
    kind: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    allDay: boolean().notNull(),
    place: text().notNull(),
    description: text().notNull(),
    /** Recounted with every reply, so that listing events reads none but the viewer's. */
    replies: jsonb().$type<GroupEvent["replies"]>().notNull().default({ yes: 0, maybe: 0, no: 0, guests: 0 }),
    /** Counts the changes. With `updatedAt` it tells a calendar program which copy is newer. */
    revision: integer().notNull().default(0),
    updatedAt: instant().notNull(),
  },
  (table) => [index().on(table.groupId, table.start)],
);

export const eventReplies = pgTable(
  "event_replies",
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    ...withUser,
    answer: text().$type<ReplyAnswer>().notNull(),
    guests: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)],
);

export const calendarFeeds = pgTable(
  "calendar_feeds",
  {
    ...withUser,
    ...withGroup,
    /** Not hashed: a member looks it up again for a second device, and it opens nothing but the events. */
    token: text().notNull().unique(),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export type EventRow = typeof events.$inferSelect;
