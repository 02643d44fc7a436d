import { fieldsOfKind, postProblems } from "@waidkreis/contracts/rules/board";
import { REELS } from "@waidkreis/contracts/rules/media";
import { territoryAt } from "@waidkreis/contracts/rules/polygon";
import { iso } from "@waidkreis/contracts/rules/time";
import type { NewPost, Post, PostChanges, PostFields } from "@waidkreis/contracts/schemas/board";
import type { Executor } from "../../infrastructure/database";
import { listUsersHiding } from "../../infrastructure/repositories/hiding-repository";
import { deletePostsBy, findPost, postRecords } from "../../infrastructure/repositories/post-repository";
import { territoryRecords } from "../../infrastructure/repositories/territory-repository";
import type { PostRow } from "../../infrastructure/schema/board";
import type { Actor, Context } from "../context";
import { toPostResponse, venisonPushTitle } from "../factories/post-factory";
import { found, invalid, Refusal } from "../refusal";
import { attachFiles } from "./attachment-service";
import { createOnce } from "./create-once";
import { announce } from "./notice-service";
import { removeFilesAndNotices } from "./record-cleanup";
import { enterRegister } from "./register-service";

export async function describePost(db: Executor, actor: Actor, id: string): Promise<Post | undefined> {
  const post = await findPost(db, actor, id);
  return post && toPostResponse(post, actor.id);
}

/** Checks a post as a whole, and returns the fields to store. */
async function settledFields(tx: Executor, actor: Actor, post: NewPost, now: Date): Promise<PostFields> {
  const problems = postProblems(post, now);
  if (Object.keys(problems).length > 0) throw invalid(problems);
  const fields = fieldsOfKind(post.kind, { ...post, wholeCarcass: post.wholeCarcass ?? false });
  const { lat, lng } = fields;
  if (lat === null || lng === null || fields.inTerritory !== null) return fields;
  const territories = await territoryRecords.list(tx, actor.groupId);
  return { ...fields, inTerritory: territoryAt(territories, { lat, lng }) !== undefined };
}

async function attachFilesOf(tx: Executor, actor: Actor, { id, videoId, mediaKeys }: PostRow): Promise<void> {
  if (videoId) await attachFiles(tx, actor, { kind: "board", id }, [videoId], REELS);
  else await attachFiles(tx, actor, { kind: "board", id }, mediaKeys);
}

export function createPost(context: Context, actor: Actor, post: NewPost): Promise<Post> {
  const { kind, anonymous } = post;
  const now = context.now();
  return createOnce(context, actor, {
    kind: "board",
    id: post.id,
    find: (tx, id) => describePost(tx, actor, id),
    async create(tx, id) {
      const fields = await settledFields(tx, actor, post, now);
      const waits = kind === "opportunity" && !(await enterRegister(tx, actor, now)).approved;
      const row = await postRecords.insert(tx, {
        ...fields,
        id,
        kind,
        anonymous,
        groupId: actor.groupId,
        authorId: actor.id,
        status: waits ? "pending" : "published",
        createdAt: iso(now),
      });
      await attachFilesOf(tx, actor, row);
      if (kind === "venison" && post.push) {
        const push = { kind, targetId: id, title: venisonPushTitle(row, actor.language) };
        await announce(tx, actor, push, await listUsersHiding(tx, actor.id));
      }
      return toPostResponse({ ...row, authorName: actor.displayName }, actor.id);
    },
  });
}

export function changePost(context: Context, actor: Actor, id: string, changes: PostChanges): Promise<Post> {
  return context.db.transaction(async (tx) => {
    await postRecords.lock(tx, actor.groupId, id);
    const before = found(await findPost(tx, actor, id));
    if (before.authorId !== actor.id) throw new Refusal("notAuthor");
    const after = { ...before, ...changes };
    for (const field of ["kind", "anonymous"] as const) {
      if (after[field] !== before[field]) throw invalid({ [field]: "unchangeable" });
    }
    const hasMoved = after.lat !== before.lat || after.lng !== before.lng;
    if (hasMoved && changes.inTerritory === undefined) after.inTerritory = null;
    const fields = await settledFields(tx, actor, after, context.now());
    const row = found(await postRecords.update(tx, actor.groupId, id, fields));
    await attachFilesOf(tx, actor, row);
    return toPostResponse({ ...before, ...row }, actor.id);
  });
}

export function removePost({ db }: Context, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { authorId } = found(await findPost(tx, actor, id));
    if (authorId !== actor.id && actor.role !== "admin") throw new Refusal("notAuthor");
    await postRecords.remove(tx, actor.groupId, id);
    await removeFilesAndNotices(tx, [id]);
  });
}

/** Call it before the user is deleted. */
export async function removePostsOfUser(tx: Executor, userId: string): Promise<void> {
  await removeFilesAndNotices(tx, await deletePostsBy(tx, userId));
}
