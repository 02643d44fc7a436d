import { eq, getTableColumns, inArray, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Executor } from "../database";
import { adverts } from "../schema/adverts";
import { boardPosts, registerEntries } from "../schema/board";
import { contacts } from "../schema/contacts";
import { documents } from "../schema/documents";
import { eventReplies, events } from "../schema/events";
import { harvestReports, harvestRevisions, harvestTallies } from "../schema/harvest";
import { defects, facilities, safetyChecks, territories } from "../schema/map";
import { attachments, mediaFiles } from "../schema/media";
import { complaints, hiddenAuthors, hiddenPosts } from "../schema/moderation";
import { newsPosts } from "../schema/news";
import { notices, pushDevices } from "../schema/notices";
import { reservations } from "../schema/reservations";
import { users } from "../schema/accounts";
import type { AuthoredPost } from "./post-repository";

export interface Holdings {
  records: Record<string, unknown>;
  /** Apart from the other records, because an anonymous author has yet to be dropped. */
  posts: AuthoredPost[];
  files: { key: string; contentType: string }[];
}

// Each list names the column that ties a row to its owner. Tables that hold tokens are in neither.
const OF_USER = {
  reservations: reservations.userId,
  harvestReports: harvestReports.userId,
  harvestChanges: harvestRevisions.userId,
  eventReplies: eventReplies.userId,
  defects: defects.userId,
  safetyChecks: safetyChecks.userId,
  newsPosts: newsPosts.authorId,
  registerEntries: registerEntries.userId,
  adverts: adverts.advertiserId,
  complaints: complaints.userId,
  hiddenPosts: hiddenPosts.userId,
  hiddenAuthors: hiddenAuthors.userId,
  notices: notices.userId,
  devices: pushDevices.userId,
};

const OF_GROUP = {
  territories: territories.groupId,
  facilities: facilities.groupId,
  defects: defects.groupId,
  safetyChecks: safetyChecks.groupId,
  reservations: reservations.groupId,
  harvestTargets: harvestTallies.groupId,
  harvestReports: harvestReports.groupId,
  harvestChanges: harvestRevisions.groupId,
  newsPosts: newsPosts.groupId,
  events: events.groupId,
  contacts: contacts.groupId,
  documents: documents.groupId,
  registerEntries: registerEntries.groupId,
};

async function rowsOf(db: Executor, owners: Record<string, PgColumn>, id: string): Promise<Holdings["records"]> {
  const records: Holdings["records"] = {};
  for (const [name, column] of Object.entries(owners))
    records[name] = await db.select().from(column.table).where(eq(column, id));
  return records;
}

function postsWhere(db: Executor, condition: SQL): Promise<AuthoredPost[]> {
  return db
    .select({ ...getTableColumns(boardPosts), authorName: users.displayName })
    .from(boardPosts)
    .innerJoin(users, eq(users.id, boardPosts.authorId))
    .where(condition);
}

/** Only attached files, in an order that says nothing about who uploaded them. */
function filesWhere(db: Executor, condition: SQL): Promise<Holdings["files"]> {
  const { key, contentType } = mediaFiles;
  return db
    .selectDistinct({ key, contentType })
    .from(mediaFiles)
    .innerJoin(attachments, eq(attachments.key, key))
    .where(condition)
    .orderBy(key);
}

export async function holdingsOfUser(db: Executor, userId: string): Promise<Holdings> {
  return {
    records: await rowsOf(db, OF_USER, userId),
    posts: await postsWhere(db, eq(boardPosts.authorId, userId)),
    files: await filesWhere(db, eq(mediaFiles.uploaderId, userId)),
  };
}

export async function holdingsOfGroup(db: Executor, groupId: string): Promise<Holdings> {
  const eventIds = db.select({ id: events.id }).from(events).where(eq(events.groupId, groupId));
  return {
    records: {
      ...(await rowsOf(db, OF_GROUP, groupId)),
      eventReplies: await db.select().from(eventReplies).where(inArray(eventReplies.eventId, eventIds)),
    },
    posts: await postsWhere(db, eq(boardPosts.groupId, groupId)),
    files: await filesWhere(db, eq(mediaFiles.groupId, groupId)),
  };
}
