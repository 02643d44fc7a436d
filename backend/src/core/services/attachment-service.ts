import { fileRefusal, PICTURES, type Accepted, type FileTraits } from "@waidkreis/contracts/rules/media";
import type { MediaFacts } from "@waidkreis/contracts/schemas/media";
import type { Executor } from "../../infrastructure/database";
import {
  deleteAttachments,
  deleteFilesOfGroup,
  deleteUnattached,
  deleteUploadsOf,
  insertAttachments,
  lockFiles,
} from "../../infrastructure/repositories/media-repository";
import type { FileOwner } from "../../infrastructure/schema/media";
import type { Account } from "../context";
import { factsOf } from "../factories/media-factory";
import { removeFromStore } from "../jobs/media-jobs";
import { Refusal } from "../refusal";

/** The group whose storage an account's uploads use. An advertiser has their own, even inside a group. */
export function storageGroupOf({ role, groupId }: Account): string | null {
  return role === "advertiser" ? null : groupId;
}

export function checkAccepted(file: FileTraits, accept: Accepted): void {
  const refusal = fileRefusal(file, accept);
  if (refusal) throw new Refusal(refusal.code, refusal.details);
}

/** Removes those of the files that no record holds. */
export async function discardFiles(tx: Executor, keys: string[]): Promise<void> {
  if (keys.length > 0) await removeFromStore(tx, await deleteUnattached(tx, keys));
}

/**
 * Makes exactly these keys the record's files, and returns their facts in the same order.
 * A key that the record does not have yet must be the actor's own upload.
 */
export async function attachFiles(
  tx: Executor,
  actor: Account,
  owner: FileOwner,
  keys: string[],
  accept: Accepted = PICTURES,
): Promise<MediaFacts[]> {
  const before = await deleteAttachments(tx, [owner.id]);
  const dropped = before.filter((key) => !keys.includes(key));
  await discardFiles(tx, dropped);
  if (keys.length === 0) return [];

  const files = await lockFiles(tx, keys);
  const facts = keys.map((key) => {
    const file = files.find((candidate) => candidate.key === key);
    const isOwn = file?.uploaderId === actor.id && file.groupId === storageGroupOf(actor);
    if (!file || !(isOwn || before.includes(key))) throw new Refusal("mediaUnknown");
    checkAccepted(file, accept);
    return factsOf(file);
  });
  await insertAttachments(tx, owner, keys);
  return facts;
}

/** For records that are being deleted. */
export async function releaseFiles(tx: Executor, ownerIds: string[]): Promise<void> {
  await discardFiles(tx, await deleteAttachments(tx, ownerIds));
}

/** Call it before the user is deleted. What they added to the group's own records stays. */
export async function removeFilesOfUser(tx: Executor, userId: string): Promise<void> {
  await removeFromStore(tx, await deleteUploadsOf(tx, userId, ["board", "advert"]));
}

/** Call it before the group is deleted. */
export async function removeFilesOfGroup(tx: Executor, groupId: string): Promise<void> {
  await removeFromStore(tx, await deleteFilesOfGroup(tx, groupId));
}
