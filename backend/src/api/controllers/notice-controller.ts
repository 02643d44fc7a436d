import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { iso } from "@waidkreis/contracts/rules/time";
import type { Context } from "../../core/context";
import { pageOf } from "../../core/factories/list-factory";
import { markRead, openWaitingRoom } from "../../core/services/inbox-service";
import { listNotices } from "../../infrastructure/repositories/notice-repository";
import { readCursor } from "../../infrastructure/repositories/paging";
import { saveDevice } from "../../infrastructure/repositories/push-repository";
import { updateUser } from "../../infrastructure/repositories/user-repository";
import type { Router } from "../router";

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
}
