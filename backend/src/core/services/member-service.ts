import { accessRefusal } from "@waidkreis/contracts/rules/access";
import type { Member, MemberChanges } from "@waidkreis/contracts/schemas/members";
import { lock, type Executor } from "../../infrastructure/database";
import { removeRepliesOfUser } from "../../infrastructure/repositories/event-repository";
import { findGroup } from "../../infrastructure/repositories/group-repository";
import { deleteNoticesOfUser } from "../../infrastructure/repositories/notice-repository";
import { cancelUpcoming } from "../../infrastructure/repositories/reservation-repository";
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
import { tell, withdrawNotices } from "./notice-service";

export function isActiveAdmin({ role, status }: Pick<Member, "role" | "status">): boolean {
  return role === "admin" && status === "active";
}

/** Keeps two admins from demoting each other at the same moment. */
export function lockMembership(tx: Executor, groupId: string): Promise<void> {
  return lock(tx, `members:${groupId}`);
}

async function welcome(tx: Executor, groupId: string, userIds: string[]): Promise<void> {
  await withdrawNotices(tx, userIds);
  await tell(tx, userIds, {
    groupId,
    kind: "approved",
    targetId: groupId,
    title: found(await findGroup(tx, groupId)).name,
  });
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
    if (before.status === "pending" && after.status === "active") await welcome(tx, actor.groupId, [id]);
    if (after.status === "blocked") await withdrawNotices(tx, [id]);
    if (accessRefusal("member", after)) {
      await removeRepliesOfUser(tx, id);
      await cancelUpcoming(tx, "userId", id, context.now());
    }
    return after;
  });
}

export function approveMembers(context: Context, actor: Actor, ids: string[]): Promise<void> {
  return context.db.transaction(async (tx) => {
    const known = new Set((await listMembers(tx, actor.groupId)).map(({ id }) => id));
    if (!ids.every((id) => known.has(id))) throw new Refusal("notFound");
    await welcome(tx, actor.groupId, await activatePending(tx, actor.groupId, ids));
  });
}

export async function removePendingMember(tx: Executor, userId: string): Promise<void> {
  await updateUser(tx, userId, UNPLACED);
  await withdrawNotices(tx, [userId]);
  // A member who was set back to pending still has the group's notices.
  await deleteNoticesOfUser(tx, userId);
}

/** Unlike blocking, this leaves the person free to ask again or elsewhere. */
export function declineMember({ db }: Context, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    if (found(await lockMember(tx, actor.groupId, id)).status !== "pending") throw new Refusal("notPending");
    await removePendingMember(tx, id);
  });
}
