import type { Complaint } from "@waidkreis/contracts/schemas/moderation";
import { and, eq, or, sql } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { users } from "../schema/accounts";
import { complaints } from "../schema/moderation";

const complaintsOfGroup = prepared((db) => {
  const { id, postId, advertId, reason, note, createdAt } = complaints;
  return db
    .select({ id, postId, advertId, reason, note, createdAt, reporterName: users.displayName })
    .from(complaints)
    .innerJoin(users, eq(users.id, complaints.userId))
    .where(eq(complaints.groupId, sql.placeholder("groupId")))
    .orderBy(createdAt, id)
    .prepare("complaints_of_group");
});

export function listComplaints(db: Executor, groupId: string): Promise<Complaint[]> {
  return complaintsOfGroup(db).execute({ groupId });
}

export async function insertComplaint(tx: Executor, complaint: typeof complaints.$inferInsert): Promise<void> {
  await tx.insert(complaints).values(complaint);
}

/** Removes the group's complaints about a post or advert, or only one member's. Returns how many there were. */
export async function removeComplaintsAbout(
  tx: Executor,
  groupId: string,
  targetId: string,
  userId?: string,
): Promise<number> {
  const about = or(eq(complaints.postId, targetId), eq(complaints.advertId, targetId));
  const { rowCount } = await tx
    .delete(complaints)
    .where(and(eq(complaints.groupId, groupId), about, userId ? eq(complaints.userId, userId) : undefined));
  return rowCount ?? 0;
}
