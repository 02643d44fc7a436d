import { DOCUMENTS } from "@waidkreis/contracts/rules/media";
import { iso } from "@waidkreis/contracts/rules/time";
import type { DocumentChanges, GroupDocument, NewDocument } from "@waidkreis/contracts/schemas/documents";
import { only, type Executor } from "../../infrastructure/database";
import { documentRecords } from "../../infrastructure/repositories/document-repository";
import type { Actor, Context } from "../context";
import { found } from "../refusal";
import { attachFiles } from "./attachment-service";
import { createOnce } from "./create-once";
import { announce } from "./notice-service";
import { removeFilesAndNotices } from "./record-cleanup";

type FileColumns = Pick<GroupDocument, "contentType" | "sizeBytes" | "uploadedAt">;

async function takeFile(tx: Executor, actor: Actor, id: string, fileKey: string, now: Date): Promise<FileColumns> {
  const { contentType, sizeBytes } = only(await attachFiles(tx, actor, { kind: "document", id }, [fileKey], DOCUMENTS));
  return { contentType, sizeBytes, uploadedAt: iso(now) };
}

export function createDocument(context: Context, actor: Actor, fields: NewDocument): Promise<GroupDocument> {
  return createOnce(context, actor, {
    kind: "document",
    id: fields.id,
    find: (tx, id) => documentRecords.find(tx, actor.groupId, id),
    async create(tx, id) {
      const file = await takeFile(tx, actor, id, fields.fileKey, context.now());
      await announce(tx, actor, { kind: "document", targetId: id, title: fields.title });
      return documentRecords.insert(tx, { ...fields, ...file, id, groupId: actor.groupId });
    },
  });
}

export function changeDocument(
  { db, now }: Context,
  actor: Actor,
  id: string,
  changes: DocumentChanges,
): Promise<GroupDocument> {
  return db.transaction(async (tx) => {
    const before = found(await documentRecords.lock(tx, actor.groupId, id));
    const { fileKey = before.fileKey } = changes;
    const file = fileKey === before.fileKey ? {} : await takeFile(tx, actor, id, fileKey, now());
    return found(await documentRecords.update(tx, actor.groupId, id, { ...changes, ...file }));
  });
}

export function deleteDocument({ db }: Context, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    found(await documentRecords.remove(tx, actor.groupId, id));
    await removeFilesAndNotices(tx, [id]);
  });
}
