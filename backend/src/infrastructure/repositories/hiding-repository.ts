import type { Hidden } from "@waidkreis/contracts/schemas/moderation";
import { and, desc, eq, sql } from "drizzle-orm";
import type { Actor } from "../../core/context";
import { prepared, type Executor } from "../database";
import { users } from "../schema/accounts";
import { boardPosts } from "../schema/board";
import { hiddenAuthors, hiddenPosts } from "../schema/moderation";
import { readable } from "./post-repository";

const TABLES = { post: hiddenPosts, author: hiddenAuthors };
type Hideable = keyof typeof TABLES;

const authorsHiddenBy = prepared((db) =>
  db
    .select({ id: users.id, name: users.displayName })
    .from(hiddenAuthors)
    .innerJoin(users, eq(users.id, hiddenAuthors.targetId))
    .where(eq(hiddenAuthors.userId, sql.placeholder("userId")))
    .orderBy(users.displayName, users.id)
    .prepare("authors_hidden_by"),
);

const postsHiddenBy = prepared((db) =>
  db
    .select({ id: boardPosts.id, kind: boardPosts.kind, title: boardPosts.title, createdAt: boardPosts.createdAt })
    .from(hiddenPosts)
    .innerJoin(boardPosts, eq(boardPosts.id, hiddenPosts.targetId))
    .where(and(eq(hiddenPosts.userId, sql.placeholder("viewerId")), readable))
    .orderBy(desc(boardPosts.createdAt), boardPosts.id)
    .prepare("posts_hidden_by"),
);

export async function listHidden(db: Executor, { id, groupId, role }: Actor): Promise<Hidden> {
  return {
    authors: await authorsHiddenBy(db).execute({ userId: id }),
    posts: await postsHiddenBy(db).execute({ viewerId: id, groupId, isAdmin: role === "admin" }),
  };
}

export async function hide(db: Executor, what: Hideable, userId: string, targetId: string): Promise<void> {
  await db.insert(TABLES[what]).values({ userId, targetId }).onConflictDoNothing();
}

export async function unhide(db: Executor, what: Hideable, userId: string, targetId: string): Promise<void> {
  const table = TABLES[what];
  await db.delete(table).where(and(eq(table.userId, userId), eq(table.targetId, targetId)));
}

export async function listUsersHiding(db: Executor, authorId: string): Promise<string[]> {
  const rows = await db.select().from(hiddenAuthors).where(eq(hiddenAuthors.targetId, authorId));
  return rows.map(({ userId }) => userId);
}
