import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { iso } from "@waidkreis/contracts/rules/time";
import type { FastifyReply } from "fastify";
import type { Account, Context } from "../../core/context";
import { pageOf } from "../../core/factories/list-factory";
import { mailStopPage, type MailStopStep } from "../../core/factories/mail-stop-page-factory";
import { Refusal } from "../../core/refusal";
import { markRead, openWaitingRoom } from "../../core/services/inbox-service";
import { listNotices } from "../../infrastructure/repositories/notice-repository";
import { readCursor } from "../../infrastructure/repositories/paging";
import { findUserByStopToken, saveDevice } from "../../infrastructure/repositories/push-repository";
import { updateUser } from "../../infrastructure/repositories/user-repository";
import type { Router } from "../router";

const FORM_TYPES = ["application/x-www-form-urlencoded", "multipart/form-data"];
const PAGE_HEADERS = {
  "content-type": "text/html; charset=utf-8",
  "content-security-policy": "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; frame-ancestors 'none'",
};

function stopPage(reply: FastifyReply, user: Account | undefined, step: MailStopStep): string {
  const { headers } = reply.request;
  if (!user && !headers.accept?.includes("text/html")) throw new Refusal("stopLinkUnknown");
  reply.status(user ? 200 : 404).headers(PAGE_HEADERS);
  return mailStopPage(
    user?.language ?? (headers["accept-language"]?.startsWith("en") ? "en" : "de"),
    user ? step : "unknown",
  );
}

export function noticeController({ handle, app }: Router, context: Context): void {
  const { db } = context;
  const room = openWaitingRoom(context);
  app.addHook("preClose", () => room.close());

  handle(noticeRoutes.list, async ({ actor, query }) =>
    pageOf(await listNotices(db, actor.id, readCursor(query.cursor)), ({ id, createdAt }) => ({ id, at: createdAt })),
  );

  handle(noticeRoutes.unread, async ({ actor, query, reply }) => {
    const wait = room.waitForChange(actor, query.stamp);
    reply.raw.once("close", wait.end);
    const unread = await wait.answer;
    // A connection kept alive would hold up the shutdown.
    if (room.isClosed()) reply.header("connection", "close");
    return unread;
  });

  handle(noticeRoutes.markRead, ({ actor, body }) => markRead(context, actor, body));

  handle(noticeRoutes.setTopics, async ({ actor, body }) => {
    const topics = [...new Set(body.topics)];
    await updateUser(db, actor.id, { pushOptIns: topics });
    return { topics };
  });

  handle(noticeRoutes.registerDevice, ({ actor, body }) =>
    saveDevice(db, { ...body, userId: actor.id, registeredAt: iso(context.now()) }),
  );

  handle(noticeRoutes.openMailStop, async ({ query, reply }) =>
    stopPage(reply, await findUserByStopToken(db, query.token), "question"),
  );

  // The page posts a form, and so does a mail program's own "unsubscribe" button (RFC 8058). Nothing in it matters.
  app.addContentTypeParser(FORM_TYPES, { parseAs: "buffer" }, (_request, _form, done) => done(null));
  handle(noticeRoutes.stopMails, async ({ query, reply }) => {
    const user = await findUserByStopToken(db, query.token);
    if (user) await updateUser(db, user.id, { mailAlerts: false });
    return stopPage(reply, user, "stopped");
  });
}
