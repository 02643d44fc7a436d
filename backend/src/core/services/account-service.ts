import type { User } from "@waidkreis/contracts/schemas/account";
import { deleteGroup } from "../../infrastructure/repositories/group-repository";
import {
  countOtherActive,
  deleteUser,
  findUserWithGroup,
  lockUser,
  updateUser,
} from "../../infrastructure/repositories/user-repository";
import type { Account, Context } from "../context";
import { userResponse } from "../factories/user-factory";
import { found, Refusal } from "../refusal";
import { mayFoundGroup } from "./group-service";
import { isActiveAdmin, lockMembership } from "./member-service";

export async function describeUser({ db, settings }: Context, userId: string): Promise<User> {
  const { user, group } = found(await findUserWithGroup(db, userId));
  return userResponse(user, group, !group && (await mayFoundGroup(db, settings, user.email)));
}

export function becomeAdvertiser({ db }: Context, account: Account, displayName: string): Promise<void> {
  return db.transaction(async (tx) => {
    if (found(await lockUser(tx, account.id)).groupId) throw new Refusal("alreadyPlaced");
    await updateUser(tx, account.id, { displayName, role: "advertiser", status: "active" });
  });
}

/** The last admin can leave only a group that has no other active member, and takes the group along. */
export function deleteAccount({ db }: Context, { id, groupId }: Account): Promise<void> {
  return db.transaction(async (tx) => {
    if (groupId) await lockMembership(tx, groupId);
    const user = found(await lockUser(tx, id));
    if (groupId && isActiveAdmin(user)) {
      const others = await countOtherActive(tx, groupId, id);
      if (others.admins === 0 && others.members > 0) throw new Refusal("lastAdmin");
      if (others.admins === 0) await deleteGroup(tx, groupId);
    }
    await deleteUser(tx, user);
  });
}
