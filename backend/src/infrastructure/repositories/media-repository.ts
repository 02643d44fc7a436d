import { and, eq, inArray, isNull, lt, notExists, notInArray, sql, type SQL } from "drizzle-orm";
import { only, prepared, type Executor } from "../database";
import { attachments, mediaFiles, type FileOwner, type MediaRow } from "../schema/media";

const withOwners = prepared((db) =>
  db
    .select({ file: mediaFiles, owner: { id: attachments.ownerId, kind: attachments.ownerKind } })
    .from(mediaFiles)
    .leftJoin(attachments, eq(attachments.key, mediaFiles.key))
    .where(eq(mediaFiles.key, sql.placeholder("key")))
    .prepare("media_with_owners"),
);

export async function findFile(db: Executor, key: string): Promise<(MediaRow & { owners: FileOwner[] }) | undefined> {
  const rows = await withOwners(db).execute({ key });
  return rows[0] && { ...rows[0].file, owners: rows.flatMap(({ owner }) => owner ?? []) };
}

export async function insertFile(tx: Executor, file: MediaRow): Promise<void> {
  await tx.insert(mediaFiles).values(file);
}

/** What a group has stored, or with no group what that advertiser has. */
export async function storedBytes(db: Executor, groupId: string | null, uploaderId: string): Promise<number> {
  const bytes = sql`coalesce(sum(${mediaFiles.sizeBytes} + ${mediaFiles.thumbnailBytes}), 0)`.mapWith(Number);
  const theirs = groupId
    ? eq(mediaFiles.groupId, groupId)
    : and(isNull(mediaFiles.groupId), eq(mediaFiles.uploaderId, uploaderId));
  return only(await db.select({ bytes }).from(mediaFiles).where(theirs)).bytes;
}

function lockWhere(tx: Executor, condition: SQL | undefined): Promise<MediaRow[]> {
  return tx.select().from(mediaFiles).where(condition).orderBy(mediaFiles.key).for("update");
}

/** One parameter however many keys there are. */
function hasKey(keys: string[]): SQL {
  return sql`${mediaFiles.key} = any(${sql.param(keys)})`;
}

export function lockFiles(tx: Executor, keys: string[]): Promise<MediaRow[]> {
  return lockWhere(tx, hasKey(keys));
}

export async function insertAttachments(tx: Executor, owner: FileOwner, keys: string[]): Promise<void> {
  const rows = keys.map((key) => ({ key, ownerId: owner.id, ownerKind: owner.kind }));
  await tx.insert(attachments).values(rows).onConflictDoNothing();
}

/** Returns the keys that were attached. */
export async function deleteAttachments(tx: Executor, ownerIds: string[]): Promise<string[]> {
  const rows = await tx.delete(attachments).where(inArray(attachments.ownerId, ownerIds)).returning();
  return rows.map(({ key }) => key);
}

async function deleteWhere(tx: Executor, condition: SQL | undefined): Promise<string[]> {
  const rows = await tx.delete(mediaFiles).where(condition).returning({ key: mediaFiles.key });
  return rows.map(({ key }) => key);
}

/** Locks first and looks again in a second statement, which sees an attachment made in the meantime. */
async function deleteUnheld(tx: Executor, among: SQL, ignoredKinds: FileOwner["kind"][] = []): Promise<string[]> {
  const holds = and(eq(attachments.key, mediaFiles.key), notInArray(attachments.ownerKind, ignoredKinds));
  const unheld = notExists(tx.select().from(attachments).where(holds));
  const locked = await lockWhere(tx, and(among, unheld));
  return deleteWhere(tx, and(hasKey(locked.map(({ key }) => key)), unheld));
}

export function deleteUnattached(tx: Executor, keys: string[]): Promise<string[]> {
  return deleteUnheld(tx, hasKey(keys));
}

export function deleteUnattachedBefore(tx: Executor, instant: string): Promise<string[]> {
  return deleteUnheld(tx, lt(mediaFiles.createdAt, instant));
}

/** Deletes a user's uploads, but for those that a record of another kind than these holds. */
export function deleteUploadsOf(tx: Executor, userId: string, kinds: FileOwner["kind"][]): Promise<string[]> {
  return deleteUnheld(tx, eq(mediaFiles.uploaderId, userId), kinds);
}

export function deleteFilesOfGroup(tx: Executor, groupId: string): Promise<string[]> {
  return deleteWhere(tx, eq(mediaFiles.groupId, groupId));
}
