import type { Complaint } from "@waidkreis/contracts/schemas/moderation";
import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users, withGroup, withUser } from "./accounts";
import { adverts } from "./adverts";
import { boardPosts } from "./board";
import { withCreatedAt, withId } from "./columns";

/** Only open complaints are kept. Each is about a post or an advert, and goes with it. */
export const complaints = pgTable(
  "complaints",
  {
    ...withId,
    ...withGroup,
    ...withUser,
    postId: uuid().references(() => boardPosts.id, { onDelete: "cascade" }),
    advertId: uuid().references(() => adverts.id, { onDelete: "cascade" }),
    reason: text().$type<Complaint["reason"]>().notNull(),
    note: text().notNull(),
    ...withCreatedAt,
  },
  (table) => [
    index().on(table.groupId),
    index().on(table.userId),
    index().on(table.postId),
    index().on(table.advertId),
  ],
);

export const hiddenPosts = pgTable(
  "hidden_posts",
  {
    ...withUser,
    targetId: uuid()
      .notNull()
      .references(() => boardPosts.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.targetId] }), index().on(table.targetId)],
);

export const hiddenAuthors = pgTable(
  "hidden_authors",
  {
    ...withUser,
    targetId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.targetId] }), index().on(table.targetId)],
);
