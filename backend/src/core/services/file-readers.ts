import { findPost } from "../../infrastructure/repositories/post-repository";
import type { FileOwner, MediaRow } from "../../infrastructure/schema/media";
import type { Actor, Context } from "../context";
import { mayReadAdvert } from "./advert-review-service";

type ReaderRule = (context: Context, reader: Actor, ownerId: string) => Promise<boolean>;

/** The kinds of record whose readers are not simply the members of one group. */
const OWN_RULES: Partial<Record<FileOwner["kind"], ReaderRule>> = {
  advert: mayReadAdvert,
  board: async ({ db }, reader, postId) => (await findPost(db, reader, postId)) !== undefined,
};

export async function mayReadOwner(
  context: Context,
  reader: Actor,
  owner: FileOwner,
  file: MediaRow,
): Promise<boolean> {
  return OWN_RULES[owner.kind]?.(context, reader, owner.id) ?? file.groupId === reader.groupId;
}
