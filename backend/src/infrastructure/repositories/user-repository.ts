import type { Language } from "@waidkreis/contracts/schemas/common";
import type { Member } from "@waidkreis/contracts/schemas/members";
import { and, eq, inArray, ne, sql, type SQL } from "drizzle-orm";
import { only, prepared, type Executor } from "../database";
import { groups, invitations, signInLinks, users, type GroupRow, type UserRow } from "../schema/accounts";

/** An account that has neither joined a group nor signed up as a business. */
export const UNPLACED = { groupId: null, role: "member", status: "pending" } as const;

const memberColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  groupId: users.groupId,
  role: users.role,
  status: users.status,
};

type MemberQuery = (db: Executor) => { execute(values: Record<string, string>): Promise<Member[]> };

function prepareMemberQuery(statementName: string, condition?: SQL): MemberQuery {
  return prepared((db) =>
    db
      .select(memberColumns)
      .from(users)
      .where(and(eq(users.groupId, sql.placeholder("groupId")), condition))
      .orderBy(users.displayName, users.id)
      .prepare(statementName),
  );
}

const membersOfGroup = prepareMemberQuery("members_of_group");
const pendingMembers = prepareMemberQuery("pending_members", eq(users.status, "pending"));
const memberById = prepareMemberQuery("member_by_id", eq(users.id, sql.placeholder("id")));

const userWithGroup = prepared((db) =>
  db
    .select({ user: users, group: groups })
    .from(users)
    .leftJoin(groups, eq(groups.id, users.groupId))
    .where(eq(users.id, sql.placeholder("id")))
    .prepare("user_with_group"),
);

export function listMembers(db: Executor, groupId: string): Promise<Member[]> {
  return membersOfGroup(db).execute({ groupId });
}

export function listPendingMembers(db: Executor, groupId: string): Promise<Member[]> {
  return pendingMembers(db).execute({ groupId });
}

export async function findMember(db: Executor, groupId: string, id: string): Promise<Member | undefined> {
  return (await memberById(db).execute({ groupId, id }))[0];
}

export async function listAdminIds(db: Executor, groupId: string): Promise<string[]> {
  const admins = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.groupId, groupId), eq(users.role, "admin"), eq(users.status, "active")));
  return admins.map(({ id }) => id);
}

export async function findUserWithGroup(
  db: Executor,
  id: string,
): Promise<{ user: UserRow; group: GroupRow | null } | undefined> {
  return (await userWithGroup(db).execute({ id }))[0];
}

export async function lockUser(tx: Executor, id: string): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(eq(users.id, id)).for("no key update");
  return user;
}

export async function lockMember(tx: Executor, groupId: string, id: string): Promise<Member | undefined> {
  const [member] = await tx
    .select(memberColumns)
    .from(users)
    .where(and(eq(users.groupId, groupId), eq(users.id, id)))
    .for("no key update");
  return member;
}

export async function countOtherActive(
  db: Executor,
  groupId: string,
  exceptId: string,
): Promise<{ admins: number; members: number }> {
  const others = and(eq(users.groupId, groupId), eq(users.status, "active"), ne(users.id, exceptId));
  return {
    admins: await db.$count(users, and(others, eq(users.role, "admin"))),
    members: await db.$count(users, and(others, eq(users.role, "member"))),
  };
}

export async function ensureUser(db: Executor, email: string, language: Language): Promise<UserRow> {
  return only(
    await db
      .insert(users)
      .values({ email, language })
      // Setting a unique column would take a row lock that makes notice delivery skip this user.
      .onConflictDoUpdate({ target: users.email, set: { language: users.language } })
      .returning(),
  );
}

export async function updateUser(db: Executor, id: string, changes: Partial<UserRow>): Promise<void> {
  await db
    .update(users)
    .set({ ...changes, id })
    .where(eq(users.id, id));
}

/** Returns the ids of those who were pending. */
export async function activatePending(db: Executor, groupId: string, ids: string[]): Promise<string[]> {
  const activated = await db
    .update(users)
    .set({ status: "active" })
    .where(and(eq(users.groupId, groupId), eq(users.status, "pending"), inArray(users.id, ids)))
    .returning({ id: users.id });
  return activated.map(({ id }) => id);
}

export async function deleteUser(tx: Executor, { id, email }: UserRow): Promise<void> {
  await tx.delete(signInLinks).where(eq(signInLinks.email, email));
  await tx.delete(invitations).where(eq(invitations.email, email));
  await tx.delete(users).where(eq(users.id, id));
}
