import { INVITE_ALPHABET, INVITE_LENGTH } from "@waidkreis/contracts/rules/invite-code";
import type { Group, GroupChanges, NewGroup } from "@waidkreis/contracts/schemas/groups";
import { lock, type Executor } from "../../infrastructure/database";
import {
  anyGroupExists,
  findGroup,
  insertGroup,
  updateGroup,
} from "../../infrastructure/repositories/group-repository";
import { findMember, lockUser, updateUser } from "../../infrastructure/repositories/user-repository";
import type { Settings } from "../../settings";
import type { Account, Actor, Context } from "../context";
import { found, Refusal } from "../refusal";
import { newCode } from "../secrets";
import { createOnce } from "./create-once";
import { isActiveAdmin } from "./member-service";
import { realignSeasons } from "./tally-service";

function newInviteCode(): string {
  return newCode(INVITE_ALPHABET, INVITE_LENGTH);
}

export async function mayFoundGroup(db: Executor, { GROUP_FOUNDERS }: Settings, email: string): Promise<boolean> {
  return GROUP_FOUNDERS.includes("*") || GROUP_FOUNDERS.includes(email) || !(await anyGroupExists(db));
}

export function foundGroup(
  context: Context,
  founder: Account,
  { id, displayName, ...fields }: NewGroup,
): Promise<Group> {
  return createOnce(context, founder, {
    kind: "group",
    id,
    async find(tx, groupId) {
      // The response holds the invite code, which only admins may read.
      const member = await findMember(tx, groupId, founder.id);
      return member && isActiveAdmin(member) ? findGroup(tx, groupId) : undefined;
    },
    async create(tx, groupId) {
      await lock(tx, "founding");
      const user = found(await lockUser(tx, founder.id));
      if (user.groupId || user.role === "advertiser") throw new Refusal("alreadyPlaced");
      if (!(await mayFoundGroup(tx, context.settings, user.email))) throw new Refusal("foundingClosed");
      const group = await insertGroup(tx, { ...fields, id: groupId, inviteCode: newInviteCode() });
      await updateUser(tx, user.id, { displayName, groupId, role: "admin", status: "active" });
      return group;
    },
  });
}

export function changeGroup({ db }: Context, { groupId }: Actor, changes: GroupChanges): Promise<Group> {
  return db.transaction(async (tx) => {
    const group = await updateGroup(tx, groupId, changes);
    await realignSeasons(tx, groupId);
    return group;
  });
}

export function replaceInviteCode({ db }: Context, actor: Actor): Promise<Group> {
  return updateGroup(db, actor.groupId, { inviteCode: newInviteCode() });
}
