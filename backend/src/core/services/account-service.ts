import type { User } from "@waidkreis/contracts/schemas/account";
import { removeRepliesOfUser } from "../../infrastructure/repositories/event-repository";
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
import { removeFilesOfGroup, removeFilesOfUser } from "./attachment-service";
import { mayFoundGroup } from "./group-service";
import { isActiveAdmin, lockMembership } from "./member-service";
import { removeNewsOfUser } from "./news-service";
import { withdrawNotices } from "./notice-service";
import { removePostsOfUser } from "./post-service";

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
    const others = groupId && isActiveAdmin(user) ? await countOtherActive(tx, groupId, id) : undefined;
    const isLastAdmin = others?.admins === 0;
    if (isLastAdmin && others.members > 0) throw new Refusal("lastAdmin");

    await removePostsOfUser(tx, id);
    await removeRepliesOfUser(tx, id);
    await removeNewsOfUser(tx, id);
    await removeFilesOfUser(tx, id);
    await withdrawNotices(tx, [id]);
    if (groupId && isLastAdmin) {
      await removeFilesOfGroup(tx, groupId);
      await deleteGroup(tx, groupId);
    }
    await deleteUser(tx, user);
  });
}
