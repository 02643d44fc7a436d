import { eventRoutes } from "@waidkreis/contracts/routes/events";
import type { FastifyReply } from "fastify";
import type { Context } from "../../core/context";
import { singleEventFile } from "../../core/factories/calendar-file-factory";
import { wholeList } from "../../core/factories/list-factory";
import { found } from "../../core/refusal";
import { describeSubscription, readFeed, subscribe } from "../../core/services/calendar-feed-service";
import { changeEvent, createEvent, deleteEvent, replyToEvent } from "../../core/services/event-service";
import { deleteFeed } from "../../infrastructure/repositories/calendar-feed-repository";
import {
  eventRecords,
  findEventFor,
  listEventsFor,
  listMemberReplies,
} from "../../infrastructure/repositories/event-repository";
import type { Router } from "../router";

function asCalendar(reply: FastifyReply, file: string): string {
  reply.type("text/calendar; charset=utf-8").header("cache-control", "private, no-cache");
  return file;
}

export function eventController({ handle }: Router, context: Context): void {
  const { db } = context;

  handle(eventRoutes.list, async ({ actor }) => wholeList(await listEventsFor(db, actor)));
  handle(eventRoutes.get, async ({ actor, params }) => found(await findEventFor(db, actor, params.id)));
  handle(eventRoutes.create, ({ actor, body }) => createEvent(context, actor, body));
  handle(eventRoutes.update, ({ actor, params, body }) => changeEvent(context, actor, params.id, body));
  handle(eventRoutes.remove, ({ actor, params }) => deleteEvent(context, actor, params.id));
  handle(eventRoutes.reply, ({ actor, params, body }) => replyToEvent(context, actor, params.id, body));

  handle(eventRoutes.replies, async ({ actor, params }) => {
    const event = found(await eventRecords.find(db, actor.groupId, params.id));
    return wholeList(await listMemberReplies(db, actor.groupId, event.id));
  });

  handle(eventRoutes.file, async ({ actor, params, reply }) => {
    const event = found(await eventRecords.find(db, actor.groupId, params.id));
    return asCalendar(reply, singleEventFile(event, actor.timeZone));
  });

  handle(eventRoutes.subscription, ({ actor }) => describeSubscription(context, actor));
  handle(eventRoutes.subscribe, ({ actor }) => subscribe(context, actor));
  handle(eventRoutes.unsubscribe, ({ actor }) => deleteFeed(db, actor.id));
  handle(eventRoutes.feed, async ({ params, reply }) => asCalendar(reply, await readFeed(context, params.token)));
}
