import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { urlOf } from "@waidkreis/contracts/routes/route";
import { endsAfterStart, widenToDays } from "@waidkreis/contracts/rules/event-days";
import { spanOf } from "@waidkreis/contracts/rules/slots";
import type { CalendarSubscription, GroupEvent } from "@waidkreis/contracts/schemas/events";
import { randomUUID } from "node:crypto";
import { defineCollectionHandlers } from "../collection-handlers";
import type { Database, EventRow } from "../database";
import { assertNoFieldErrors } from "../http-error";
import { defineHandler, toList, type CallerContext, type RouteHandler } from "../route-handler";

function normalizeTimes(database: Database, event: EventRow): EventRow {
  assertNoFieldErrors(endsAfterStart(event) ? {} : { end: "endBeforeStart" });
  return { ...event, ...(event.allDay ? widenToDays(event, database.getGroup().timeZone) : spanOf(event)) };
}

function toEventResponse(event: EventRow, { user }: CallerContext): GroupEvent {
  const replies = { yes: 0, maybe: 0, no: 0, guests: 0 };
  for (const { answer, guests } of event.repliesByUserId.values()) {
    replies[answer] += 1;
    if (answer === "yes") replies.guests += guests;
  }
  return { ...event, replies, myReply: event.repliesByUserId.get(user.id) ?? null };
}

function getSubscription({ user: { calendarToken: token }, serverUrl }: CallerContext): CalendarSubscription {
  return { url: token && `${serverUrl}/api${urlOf(eventRoutes.feed, { params: { token } })}` };
}

export const eventHandlers: RouteHandler[] = [
  ...defineCollectionHandlers(eventRoutes, {
    getTable: ({ events }) => events,
    createRow: ({ database, body }, keys) => normalizeTimes(database, { ...body, ...keys, repliesByUserId: new Map() }),
    updateRow: (event, { database, body }) => normalizeTimes(database, { ...event, ...body }),
    removeRow({ id }, { database }) {
      database.events.delete(id);
      database.reservations.deleteWhere(({ eventId }) => eventId === id);
    },
    toResponse: toEventResponse,
    selectRows: (events) => events.sort((left, right) => left.start.localeCompare(right.start)),
  }),

  defineHandler(eventRoutes.reply, (context) => {
    const { database, user, params, body } = context;
    const event = database.events.get(params.id);
    event.repliesByUserId.set(user.id, { answer: body.answer, guests: body.guests ?? 0 });
    return toEventResponse(event, context);
  }),

  defineHandler(eventRoutes.replies, ({ database, params }) => {
    const { repliesByUserId } = database.events.get(params.id);
    const replies = database.listActiveMembers().map(({ id: userId, displayName }) => {
      const reply = repliesByUserId.get(userId) ?? { answer: null, guests: 0 };
      return { ...reply, userId, displayName };
    });
    return toList(replies);
  }),

  defineHandler(eventRoutes.subscription, getSubscription),

  defineHandler(eventRoutes.subscribe, (context) => {
    context.user.calendarToken = randomUUID();
    return getSubscription(context);
  }),

  defineHandler(eventRoutes.unsubscribe, ({ user }) => {
    user.calendarToken = null;
  }),
];
