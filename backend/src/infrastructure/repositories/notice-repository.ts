import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { Notice, PushKind, ReadNotices } from "@waidkreis/contracts/schemas/notices";
import { and, desc, eq, inArray, lte, not, sql } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { groups, users } from "../schema/accounts";
import { messages, notices } from "../schema/notices";
import { mayHear } from "./message-repository";
import { PAGE_FETCH, type Position } from "./paging";

const { kind, topic, targetId, title, detail, at } = messages;
const { id, alert, read, createdAt } = notices;
const noticeColumns = { id, kind, topic, targetId, title, detail, at, alert, read, createdAt };
const ofUser = eq(notices.userId, sql.placeholder("userId"));
const itsMessage = eq(messages.id, notices.messageId);
const itsReader = and(eq(users.id, notices.userId), mayHear);

const page = prepared((db) =>
  db
    .select(noticeColumns)
    .from(notices)
    .innerJoin(messages, itsMessage)
    .where(and(ofUser, sql`(${createdAt}, ${id}) < (${sql.placeholder("at")}, ${sql.placeholder("id")})`))
    .orderBy(desc(createdAt), desc(id))
    .limit(PAGE_FETCH)
    .prepare("notices_page"),
);

// Joins the reader, whose standing can change while their request waits.
const unread = prepared((db) =>
  db
    .select({ notice: noticeColumns, total: sql<number>`count(*) over ()::int` })
    .from(notices)
    .innerJoin(messages, itsMessage)
    .innerJoin(users, itsReader)
    .where(and(ofUser, not(read)))
    .orderBy(desc(createdAt), desc(id))
    .limit(LIMITS.pageSize)
    .prepare("notices_unread"),
);

export function listNotices(db: Executor, userId: string, after: Position): Promise<Notice[]> {
  return page(db).execute({ userId, ...after });
}

export async function listUnread(db: Executor, userId: string): Promise<{ count: number; items: Notice[] }> {
  const rows = await unread(db).execute({ userId });
  return { count: rows[0]?.total ?? 0, items: rows.map((row) => row.notice) };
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
