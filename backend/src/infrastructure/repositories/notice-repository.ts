import { NEWEST_UNREAD } from "@waidkreis/contracts/rules/notices";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { Notice, PushKind, ReadNotices, UnreadNotices } from "@waidkreis/contracts/schemas/notices";
import { and, desc, eq, inArray, lte, not, sql } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { groups, users } from "../schema/accounts";
import { messages, notices } from "../schema/notices";
import { mayHear } from "./message-repository";
import { PAGE_FETCH, type Position } from "./paging";

type Unread = Omit<UnreadNotices, "stamp">;

const { kind, topic, targetId, title, detail, at } = messages;
const { id, alert, read, createdAt } = notices;
const noticeColumns = { id, kind, topic, targetId, title, detail, at, alert, read, createdAt };
const itsMessage = eq(messages.id, notices.messageId);
const itsReader = and(eq(users.id, notices.userId), mayHear);

const page = prepared((db) =>
  db
    .select(noticeColumns)
    .from(notices)
    .innerJoin(messages, itsMessage)
    .where(
      and(
        eq(notices.userId, sql.placeholder("userId")),
        sql`(${createdAt}, ${id}) < (${sql.placeholder("at")}, ${sql.placeholder("id")})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_FETCH)
    .prepare("notices_page"),
);

// Checks the readers' standing again, since it can change while their requests wait.
const unread = prepared((db) => {
  const { userId } = notices;
  const all = db
    .select({
      ...noticeColumns,
      userId,
      total: sql<number>`count(*) over (partition by ${userId})::int`.as("total"),
      place: sql`row_number() over (partition by ${userId} order by ${createdAt} desc, ${id} desc)`.as("place"),
    })
    .from(notices)
    .innerJoin(messages, itsMessage)
    .innerJoin(users, itsReader)
    .where(and(sql`${userId} = any(${sql.placeholder("userIds")})`, not(read)))
    .as("unread");
  return db.select().from(all).where(lte(all.place, NEWEST_UNREAD)).orderBy(all.place).prepare("notices_unread");
});

export function listNotices(db: Executor, userId: string, after: Position): Promise<Notice[]> {
  return page(db).execute({ userId, ...after });
}

export async function deleteNoticesOfUser(tx: Executor, userId: string): Promise<void> {
  await tx.delete(notices).where(eq(notices.userId, userId));
}

/** By user id. Those with nothing unread are left out. */
export async function listUnread(db: Executor, userIds: readonly string[]): Promise<Map<string, Unread>> {
  const byUser = new Map<string, Unread>();
  for (const { userId, total, place, ...notice } of await unread(db).execute({ userIds })) {
    if (!byUser.has(userId)) byUser.set(userId, { count: total, items: [] });
    byUser.get(userId)?.items.push(notice);
  }
  return byUser;
}

export async function setRead(db: Executor, userId: string, { ids, until }: ReadNotices): Promise<void> {
  const chosen = and(ids && inArray(id, ids), until ? lte(createdAt, until) : undefined);
  await db
    .update(notices)
    .set({ read: true })
    .where(and(eq(notices.userId, userId), not(read), chosen));
}

export interface MailedAlert extends Pick<Notice, "targetId" | "title"> {
  kind: PushKind;
  userId: string;
  email: string;
  language: Language;
  groupName: string;
}

/** Finds nothing once the notice is withdrawn, or its reader has left or stopped the mails. */
export async function findAlertToMail(db: Executor, noticeId: string): Promise<MailedAlert | undefined> {
  const { email, language } = users;
  const [found] = await db
    .select({
      kind: sql<PushKind>`${kind}`,
      targetId,
      title,
      userId: users.id,
      email,
      language,
      groupName: groups.name,
    })
    .from(notices)
    .innerJoin(messages, itsMessage)
    .innerJoin(users, itsReader)
    .innerJoin(groups, eq(groups.id, messages.groupId))
    .where(and(eq(id, noticeId), users.mailAlerts));
  return found;
}
