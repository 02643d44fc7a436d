import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { NEWEST_UNREAD, TOPIC_OF } from "@waidkreis/contracts/rules/notices";
import { dayOf } from "@waidkreis/contracts/rules/time";
import type { Notice, PushKind } from "@waidkreis/contracts/schemas/notices";
import { randomUUID } from "node:crypto";
import type { Database, UserRow } from "../database";
import { defineHandler, toList, type CallerContext, type RouteHandler } from "../route-handler";

function listNotices(database: Database, user: UserRow): Notice[] {
  return database.notices.list(({ userId }) => userId === user.id).reverse();
}

/** Stores a notice for every member who subscribes to the topic of `kind`, except the caller. */
export function notifySubscribers(
  { database, user, now }: CallerContext,
  { kind, targetId, title }: { kind: PushKind; targetId: string; title: string },
): void {
  const topic = TOPIC_OF[kind];
  const { timeZone } = database.getGroup();
  const isToday = ({ createdAt }: Notice): boolean => dayOf(createdAt, timeZone) === dayOf(now, timeZone);
  for (const member of database.listActiveMembers()) {
    if (member === user || !member.pushOptIns.includes(topic)) continue;
    const alert = listNotices(database, member).filter(isToday).length < LIMITS.pushesPerDay;
    const content = { kind, topic, targetId, title, detail: "", at: null };
    database.notices.save({ ...content, id: randomUUID(), userId: member.id, alert, read: false, createdAt: now });
  }
}

export const noticeHandlers: RouteHandler[] = [
  defineHandler(noticeRoutes.list, ({ database, user }) => toList(listNotices(database, user))),

  // Responds immediately instead of long polling. Tests deliver pushes through the recording push gateway.
  defineHandler(noticeRoutes.unread, ({ database, user }) => {
    const notices = listNotices(database, user).filter(({ read }) => !read);
    const count = notices.length;
    return { stamp: `${count}:${notices[0]?.id}`, count, items: notices.slice(0, NEWEST_UNREAD) };
  }),

  defineHandler(noticeRoutes.markRead, ({ database, user, body: { ids = [], until = "" } }) => {
    for (const notice of listNotices(database, user)) {
      if (ids.includes(notice.id) || notice.createdAt <= until) notice.read = true;
    }
  }),

  defineHandler(noticeRoutes.setTopics, ({ user, body }) => {
    user.pushOptIns = body.topics;
    return body;
  }),

  defineHandler(noticeRoutes.registerDevice, () => undefined),
];
