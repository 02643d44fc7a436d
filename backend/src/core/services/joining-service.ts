import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { matchesSearch } from "@waidkreis/contracts/rules/search";
import { HOUR_MS, iso, millis } from "@waidkreis/contracts/rules/time";
import type { GroupSummary, JoinRequest } from "@waidkreis/contracts/schemas/groups";
import { findGroup, findGroupByCode, listGroupSummaries } from "../../infrastructure/repositories/group-repository";
import { countWrongCodes, insertWrongCode } from "../../infrastructure/repositories/invitation-repository";
import { listAdminIds, lockUser, updateUser } from "../../infrastructure/repositories/user-repository";
import type { Account, Context } from "../context";
import { found, Refusal } from "../refusal";
import { removePendingMember } from "./member-service";
import { tell } from "./notice-service";

export async function searchGroups({ db }: Context, search: string): Promise<GroupSummary[]> {
  const groups = await listGroupSummaries(db);
  return groups.filter((group) => matchesSearch(search, group.name)).slice(0, LIMITS.pageSize);
}

/** With a code or without, joining always leads to pending. */
export async function joinGroup(
  context: Context,
  account: Account,
  { displayName, inviteCode, groupId = "" }: JoinRequest,
): Promise<void> {
  const now = context.now();
  const joined = await context.db.transaction(async (tx) => {
    const user = found(await lockUser(tx, account.id));
    if (
      inviteCode &&
      (await countWrongCodes(tx, user.id, iso(millis(now) - HOUR_MS))) >= LIMITS.wrongInviteCodesPerHour
    ) {
      throw new Refusal("tooManyCodes");
    }
    const group = inviteCode ? await findGroupByCode(tx, inviteCode) : found(await findGroup(tx, groupId));
    if (!group) {
      await insertWrongCode(tx, user.id, iso(now));
      return false;
    }
    if (user.groupId === group.id) return true;
    if (user.groupId || user.role === "advertiser") throw new Refusal("alreadyPlaced");
    await updateUser(tx, user.id, { displayName, groupId: group.id, role: "member", status: "pending" });
    await tell(tx, await listAdminIds(tx, group.id), {
      groupId: group.id,
      kind: "joinRequest",
      targetId: user.id,
      title: displayName,
    });
    return true;
  });
  // Refused only after the commit, because a wrong code must stay counted.
  if (!joined) throw new Refusal("inviteCodeWrong");
}

export function withdrawRequest({ db }: Context, account: Account): Promise<void> {
  return db.transaction(async (tx) => {
    if (found(await lockUser(tx, account.id)).status !== "pending") throw new Refusal("notPending");
    await removePendingMember(tx, account.id);
  });
}
