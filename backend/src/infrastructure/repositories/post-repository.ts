import type { PostQuery } from "@waidkreis/contracts/schemas/board";
import { and, desc, eq, getTableColumns, gte, inArray, notInArray, or, sql, type SQL } from "drizzle-orm";
import type { Actor } from "../../core/context";
import { prepared, type Executor } from "../database";
import { users } from "../schema/accounts";
import { boardPosts, type PostRow } from "../schema/board";
import { complaints, hiddenAuthors, hiddenPosts } from "../schema/moderation";
import { groupRecords } from "./group-records";
import { PAGE_FETCH, readCursor } from "./paging";

/** It names the author of an anonymous post too, so it leaves the server only through `toPostResponse`. */
export type AuthoredPost = PostRow & { authorName: string };
type Viewer = Pick<Actor, "id" | "groupId" | "role">;

type Search = (db: Executor, viewer: Viewer, values?: object) => Promise<AuthoredPost[]>;

export const postRecords = groupRecords(boardPosts);

const viewerId = sql.placeholder("viewerId");

/** Matches the posts that a viewer may read. Needs the placeholders `groupId`, `viewerId` and `isAdmin`. */
export const readable = and(
  eq(boardPosts.groupId, sql.placeholder("groupId")),
  or(eq(boardPosts.status, "published"), eq(boardPosts.authorId, viewerId), sql`${sql.placeholder("isAdmin")}`),
);

function hiddenIn(table: typeof hiddenPosts | typeof hiddenAuthors): SQL {
  return sql`(select ${table.targetId} from ${table} where ${table.userId} = ${viewerId})`;
}

// An anonymous post that vanished with its author's other posts would give the author away.
const unhidden = and(
  notInArray(boardPosts.id, hiddenIn(hiddenPosts)),
  or(sql`${boardPosts.anonymous}`, notInArray(boardPosts.authorId, hiddenIn(hiddenAuthors))),
);

const pastCursor = sql`(${boardPosts.createdAt}, ${boardPosts.id}) < (${sql.placeholder("at")}, ${sql.placeholder("id")})`;

/** The posts that meet the condition and that the viewer may read, newest first. */
function search(name: string, condition: SQL | undefined, limit?: number): Search {
  const statement = prepared((db) => {
    const query = db
      .select({ ...getTableColumns(boardPosts), authorName: users.displayName })
      .from(boardPosts)
      .innerJoin(users, eq(users.id, boardPosts.authorId))
      .where(and(readable, condition))
      .orderBy(desc(boardPosts.createdAt), desc(boardPosts.id));
    return (limit ? query.limit(limit) : query).prepare(name);
  });
  return (db, { id, groupId, role }, values) =>
    statement(db).execute({ ...values, groupId, viewerId: id, isAdmin: role === "admin" });
}

const ofKind = eq(boardPosts.kind, sql.placeholder("kind"));
const pageOfAll = search("posts_page", and(unhidden, pastCursor), PAGE_FETCH);
const pageOfKind = search("posts_page_of_kind", and(unhidden, pastCursor, ofKind), PAGE_FETCH);
const sightedSince = search("posts_sighted", and(unhidden, gte(boardPosts.sightedAt, sql.placeholder("since"))));
const withId = search("post_with_id", eq(boardPosts.id, sql.placeholder("id")));

export const listReportedPosts = search(
  "posts_reported",
  inArray(
    boardPosts.id,
    sql`(select ${complaints.postId} from ${complaints} where ${complaints.groupId} = ${sql.placeholder("groupId")})`,
  ),
);

export function listPosts(db: Executor, viewer: Viewer, { kind, cursor }: PostQuery): Promise<AuthoredPost[]> {
  return (kind ? pageOfKind : pageOfAll)(db, viewer, { ...readCursor(cursor), kind });
}

export function listSightings(db: Executor, viewer: Viewer, since: string): Promise<AuthoredPost[]> {
  return sightedSince(db, viewer, { since });
}

export async function findPost(db: Executor, viewer: Viewer, id: string): Promise<AuthoredPost | undefined> {
  return (await withId(db, viewer, { id }))[0];
}

export async function setOpportunityStatus(
  tx: Executor,
  { groupId, authorId, status }: Pick<PostRow, "groupId" | "authorId" | "status">,
): Promise<void> {
  await tx
    .update(boardPosts)
    .set({ status })
    .where(and(eq(boardPosts.groupId, groupId), eq(boardPosts.authorId, authorId), eq(boardPosts.kind, "opportunity")));
}

/** Returns their ids. */
export async function deletePostsBy(tx: Executor, authorId: string): Promise<string[]> {
  const deleted = await tx.delete(boardPosts).where(eq(boardPosts.authorId, authorId)).returning({ id: boardPosts.id });
  return deleted.map(({ id }) => id);
}
