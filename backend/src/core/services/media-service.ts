import { accessRefusal } from "@waidkreis/contracts/rules/access";
import type { MediaSize } from "@waidkreis/contracts/schemas/media";
import type { Readable } from "node:stream";
import type { ByteRange } from "../../infrastructure/files/file-store";
import { THUMBNAIL_TYPE } from "../../infrastructure/files/pictures";
import { storedName } from "../../infrastructure/files/stored-name";
import { findFile } from "../../infrastructure/repositories/media-repository";
import type { Account, Actor, Context } from "../context";
import { found, Refusal } from "../refusal";
import { mayReadOwner } from "./file-readers";

function isMember(account: Account): account is Actor {
  return accessRefusal("member", account) === null;
}

export function checkMayUseFiles(account: Account): void {
  if (account.role !== "advertiser" && !isMember(account)) throw new Refusal("mediaNotAllowed");
}

/** Logs why the store failed, and gives the refusal on which clients try again. */
export function storeFailure({ log }: Context, err: unknown): Refusal {
  log.error({ err }, "file store failed");
  return new Refusal("fileStoreDown");
}

/** A file that the account may not read is answered like one that does not exist. */
export async function describeStored(
  context: Context,
  account: Account,
  key: string,
  size: MediaSize,
): Promise<{ name: string; contentType: string; bytes: number }> {
  checkMayUseFiles(account);
  const file = found(await findFile(context.db, key));
  if (file.uploaderId !== account.id) {
    const verdicts = file.owners.map((owner) => isMember(account) && mayReadOwner(context, account, owner, file));
    if (!(await Promise.all(verdicts)).includes(true)) throw new Refusal("notFound");
  }
  const name = storedName(key, size);
  if (size === "full") return { name, contentType: file.contentType, bytes: file.sizeBytes };
  if (file.kind === "pdf") throw new Refusal("notFound");
  return { name, contentType: THUMBNAIL_TYPE, bytes: file.thumbnailBytes };
}

export function readStored(context: Context, name: string, range?: ByteRange): Promise<Readable> {
  return context.files.read(name, range).catch((error: unknown) => Promise.reject(storeFailure(context, error)));
}
