import type { NewsPost } from "@waidkreis/contracts/schemas/news";
import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { users } from "../schema/accounts";
import { newsPosts } from "../schema/news";
import { groupRecords } from "./group-records";
import { PAGE_FETCH, type Position } from "./paging";

export const newsRecords = groupRecords(newsPosts);

const { id, pinned, createdAt } = newsPosts;
const postColumns = { ...getTableColumns(newsPosts), authorName: users.displayName };
const itsAuthor = eq(users.id, newsPosts.authorId);
const inGroup = eq(newsPosts.groupId, sql.placeholder("groupId"));
const belowCursor = sql`(${pinned}, ${createdAt}, ${id}) < (${sql.placeholder("pinned")}, ${sql.placeholder("at")}, ${sql.placeholder("id")})`;

const page = prepared((db) =>
  db
    .select(postColumns)
    .from(newsPosts)
    .innerJoin(users, itsAuthor)
    .where(and(inGroup, belowCursor))
    .orderBy(desc(pinned), desc(createdAt), desc(id))
    .limit(PAGE_FETCH)
    .prepare("news_page"),
);

const one = prepared((db) =>
  db
    .select(postColumns)
    .from(newsPosts)
    .innerJoin(users, itsAuthor)
    .where(and(inGroup, eq(id, sql.placeholder("id"))))
    .prepare("news_post"),
);

export function listNews(db: Executor, groupId: string, after: Required<Position>): Promise<NewsPost[]> {
  return page(db).execute({ ...after, groupId, pinned: after.rank > 0 });
}

export async function findNews(db: Executor, groupId: string, postId: string): Promise<NewsPost | undefined> {
  return (await one(db).execute({ groupId, id: postId }))[0];
}

/** Returns the ids of the deleted posts. */
export async function deleteNewsBy(tx: Executor, authorId: string): Promise<string[]> {
  const deleted = await tx.delete(newsPosts).where(eq(newsPosts.authorId, authorId)).returning({ id });
  return deleted.map((post) => post.id);
}
