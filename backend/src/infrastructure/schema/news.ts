import type { NewsAttachment } from "@waidkreis/contracts/schemas/news";
import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users, withGroup } from "./accounts";
import { withCreatedAt, withId } from "./columns";

export const newsPosts = pgTable(
  "news_posts",
  {
    ...withId,
    ...withGroup,
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    title: text().notNull(),
    body: text().notNull(),
    attachments: jsonb().$type<NewsAttachment[]>().notNull(),
    pinned: boolean().notNull(),
    pushed: boolean().notNull(),
    ...withCreatedAt,
  },
  (table) => [index().on(table.groupId, table.pinned, table.createdAt, table.id), index().on(table.authorId)],
);
