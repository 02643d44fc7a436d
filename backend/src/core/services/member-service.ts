import type { Member, MemberChanges } from "@waidkreis/contracts/schemas/members";
import { lock, type Executor } from "../../infrastructure/database";
import {
  activatePending,
  countOtherActive,
  listMembers,
  lockMember,
  UNPLACED,
  updateUser,
} from "../../infrastructure/repositories/user-repository";
import type { Actor, Context } from "../context";
import { found, Refusal } from "../refusal";

export function isActiveAdmin({ role, status }: Pick<Member, "role" | "status">): boolean {
  return role === "admin" && status === "active";
}

/** Keeps two admins from demoting each other at the same moment. */
export function lockMembership(tx: Executor, groupId: string): Promise<void> {
  return lock(tx, `members:${groupId}`);
}

export function changeMember(context: Context, actor: Actor, id: string, changes: MemberChanges): Promise<Member> {
  return context.db.transaction(async (tx) => {
    await lockMembership(tx, actor.groupId);
    const before = found(await lockMember(tx, actor.groupId, id));
    const after = { ...before, ...changes };
    if (
      isActiveAdmin(before) &&
      !isActiveAdmin(after) &&
      (await countOtherActive(tx, actor.groupId, id)).admins === 0
    ) {
      throw new Refusal("lastAdmin");
    }
    await updateUser(tx, id, changes);
    return after;
  });
}

export function approveMembers(context: Context, actor: Actor, ids: string[]): Promise<void> {
  return context.db.transaction(async (tx) => {
    const known = new Set((await listMembers(tx, actor.groupId)).map(({ id }) => id));
    if (!ids.every((id) => known.has(id))) throw new Refusal("notFound");
    await activatePending(tx, actor.groupId, ids);
  });
}

/** Unlike blocking, this leaves the person free to ask again or elsewhere. */
export function declineMember({ db }: Context, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    if (found(await lockMember(tx, actor.groupId, id)).status !== "pending") throw new Refusal("notPending");
    await updateUser(tx, id, UNPLACED);
  });
}
