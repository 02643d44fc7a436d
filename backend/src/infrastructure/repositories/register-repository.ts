import type { RegisterEntry } from "@waidkreis/contracts/schemas/board";
import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { only, prepared, type Executor } from "../database";
import { users } from "../schema/accounts";
import { boardPosts, registerEntries, type RegisterRow } from "../schema/board";
import { groupRecords } from "./group-records";

export const registerRecords = groupRecords(registerEntries);

const entriesOfGroup = prepared((db) =>
  db
    .select({
      ...getTableColumns(registerEntries),
      userName: users.displayName,
      pendingPosts: db.$count(
        boardPosts,
        and(
          eq(boardPosts.groupId, registerEntries.groupId),
          eq(boardPosts.authorId, registerEntries.userId),
          eq(boardPosts.kind, "opportunity"),
          eq(boardPosts.status, "pending"),
        ),
      ),
    })
    .from(registerEntries)
    .innerJoin(users, eq(users.id, registerEntries.userId))
    .where(
      and(
        eq(registerEntries.groupId, sql.placeholder("groupId")),
        eq(users.id, sql`coalesce(${sql.placeholder("userId")}, ${users.id})`),
      ),
    )
    .orderBy(users.displayName, users.id)
    .prepare("register_of_group"),
);

/** The group's entries, or with a `userId` only that member's. */
export function listEntries(db: Executor, groupId: string, userId: string | null = null): Promise<RegisterEntry[]> {
  return entriesOfGroup(db).execute({ groupId, userId });
}

/**
 * Makes the member's entry, or reopens a declined one. The row stays locked until the transaction ends,
 * so a post cannot slip in as pending beside an approval.
 */
export async function openEntry(tx: Executor, entry: typeof registerEntries.$inferInsert): Promise<RegisterRow> {
  return only(
    await tx
      .insert(registerEntries)
      .values(entry)
      .onConflictDoUpdate({ target: [registerEntries.userId, registerEntries.groupId], set: { declined: false } })
      .returning(),
  );
}
