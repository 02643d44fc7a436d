import type { GroupSummary } from "@waidkreis/contracts/schemas/groups";
import { and, eq } from "drizzle-orm";
import { only, type Executor } from "../database";
import { groups, users, type GroupRow } from "../schema/accounts";
import { UNPLACED } from "./user-repository";

export async function anyGroupExists(db: Executor): Promise<boolean> {
  return (await db.select({ id: groups.id }).from(groups).limit(1)).length > 0;
}

export function listGroupSummaries(db: Executor): Promise<GroupSummary[]> {
  return db.select({ id: groups.id, name: groups.name, type: groups.type }).from(groups).orderBy(groups.name);
}

export async function findGroup(db: Executor, id: string): Promise<GroupRow | undefined> {
  const [group] = await db.select().from(groups).where(eq(groups.id, id));
  return group;
}

export async function findGroupByCode(db: Executor, inviteCode: string): Promise<GroupRow | undefined> {
  const [group] = await db.select().from(groups).where(eq(groups.inviteCode, inviteCode));
  return group;
}

export async function insertGroup(db: Executor, group: typeof groups.$inferInsert): Promise<GroupRow> {
  return only(await db.insert(groups).values(group).returning());
}

export async function updateGroup(db: Executor, id: string, changes: Partial<GroupRow>): Promise<GroupRow> {
  return only(
    await db
      .update(groups)
      .set({ ...changes, id })
      .where(eq(groups.id, id))
      .returning(),
  );
}

/** Those still tied to the group keep their accounts, and advertisers their role. */
export async function deleteGroup(tx: Executor, id: string): Promise<void> {
  await tx
    .update(users)
    .set({ groupId: null, status: "active" })
    .where(and(eq(users.groupId, id), eq(users.role, "advertiser")));
  await tx.update(users).set(UNPLACED).where(eq(users.groupId, id));
  await tx.delete(groups).where(eq(groups.id, id));
}
