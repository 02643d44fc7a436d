import { ANY_FILES } from "@waidkreis/contracts/rules/media";
import { iso } from "@waidkreis/contracts/rules/time";
import type { NewNewsPost, NewsAttachment, NewsChanges, NewsPost } from "@waidkreis/contracts/schemas/news";
import type { Executor } from "../../infrastructure/database";
import { deleteNewsBy, findNews, newsRecords } from "../../infrastructure/repositories/news-repository";
import type { Actor, Context } from "../context";
import { found } from "../refusal";
import { attachFiles } from "./attachment-service";
import { createOnce } from "./create-once";
import { announce } from "./notice-service";
import { removeFilesAndNotices } from "./record-cleanup";

async function attach(
  tx: Executor,
  actor: Actor,
  id: string,
  files: NewNewsPost["attachments"],
): Promise<NewsAttachment[]> {
  const names = new Map(files.map(({ key, name }) => [key, name]));
  const facts = await attachFiles(tx, actor, { kind: "news", id }, [...names.keys()], ANY_FILES);
  return facts.map(({ contentType, ...file }) => ({ ...file, name: names.get(file.key) ?? "" }));
}

export function publishNews(context: Context, actor: Actor, post: NewNewsPost): Promise<NewsPost> {
  return createOnce(context, actor, {
    kind: "news",
    id: post.id,
    async create(tx, id) {
      const stored = await newsRecords.insert(tx, {
        ...post,
        id,
        groupId: actor.groupId,
        authorId: actor.id,
        attachments: await attach(tx, actor, id, post.attachments),
        createdAt: iso(context.now()),
      });
      if (post.pushed) await announce(tx, actor, { kind: "news", targetId: id, title: post.title });
      return { ...stored, authorName: actor.displayName };
    },
    find: (tx, id) => findNews(tx, actor.groupId, id),
  });
}

/** Any admin may edit. An edit never pushes. */
export function changeNews({ db }: Context, actor: Actor, id: string, changes: NewsChanges): Promise<NewsPost> {
  return db.transaction(async (tx) => {
    found(await newsRecords.lock(tx, actor.groupId, id));
    const attachments = changes.attachments && (await attach(tx, actor, id, changes.attachments));
    await newsRecords.update(tx, actor.groupId, id, { ...changes, attachments });
    return found(await findNews(tx, actor.groupId, id));
  });
}

export function deleteNews({ db }: Context, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    found(await newsRecords.remove(tx, actor.groupId, id));
    await removeFilesAndNotices(tx, [id]);
  });
}

export async function removeNewsOfUser(tx: Executor, userId: string): Promise<void> {
  await removeFilesAndNotices(tx, await deleteNewsBy(tx, userId));
}
