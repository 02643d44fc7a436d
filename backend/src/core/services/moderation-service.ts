import { iso } from "@waidkreis/contracts/rules/time";
import type { Complaint, NewComplaint } from "@waidkreis/contracts/schemas/moderation";
import type { Executor } from "../../infrastructure/database";
import {
  insertComplaint,
  listComplaints,
  removeComplaintsAbout,
} from "../../infrastructure/repositories/complaint-repository";
import { hide, unhide } from "../../infrastructure/repositories/hiding-repository";
import { findPost } from "../../infrastructure/repositories/post-repository";
import { findUserWithGroup } from "../../infrastructure/repositories/user-repository";
import type { Actor, Context } from "../context";
import { found, invalid, Refusal } from "../refusal";
import { listFeedAdverts } from "./advert-review-service";
import { createOnce } from "./create-once";

/** A member's second complaint about the same thing replaces their first. */
export async function complain(context: Context, actor: Actor, complaint: NewComplaint): Promise<Complaint> {
  const { postId, advertId } = complaint;
  const adverts = advertId ? await listFeedAdverts(context, actor) : [];
  const find = async (tx: Executor, id: string): Promise<Complaint | undefined> =>
    (await listComplaints(tx, actor.groupId)).find((candidate) => candidate.id === id);

  return createOnce(context, actor, {
    kind: "complaint",
    id: complaint.id,
    find,
    async create(tx, id) {
      const target = postId ? await findPost(tx, actor, postId) : adverts.find((advert) => advert.id === advertId);
      await removeComplaintsAbout(tx, actor.groupId, found(target).id, actor.id);
      const createdAt = iso(context.now());
      await insertComplaint(tx, { ...complaint, id, groupId: actor.groupId, userId: actor.id, createdAt });
      return found(await find(tx, id));
    },
  });
}

export async function dismissComplaints({ db }: Context, actor: Actor, targetId: string): Promise<void> {
  if ((await removeComplaintsAbout(db, actor.groupId, targetId)) === 0) throw new Refusal("notFound");
}

export async function setPostHidden({ db }: Context, actor: Actor, id: string, hidden: boolean): Promise<void> {
  found(await findPost(db, actor, id));
  await (hidden ? hide : unhide)(db, "post", actor.id, id);
}

export async function setAuthorHidden({ db }: Context, actor: Actor, id: string, hidden: boolean): Promise<void> {
  if (id === actor.id) throw invalid({ id: "invalid" });
  if ((await findUserWithGroup(db, id))?.user.groupId !== actor.groupId) throw new Refusal("notFound");
  await (hidden ? hide : unhide)(db, "author", actor.id, id);
}
