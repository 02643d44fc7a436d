import * as z from "zod";
import { byId, done, listOf, title } from "../schemas/common";
import { calendarSubscription, eventChanges, groupEvent, memberReply, newEvent, newReply } from "../schemas/events";
import { collection, route, type Refusals } from "./route";

const subscription = { path: "/calendar/subscription", access: "member" } as const;
const calendarFile = { method: "GET", serves: "text/calendar" } as const;

export const eventRoutes = {
  ...collection({
    path: "/events",
    read: "member",
    write: "admin",
    record: groupEvent,
    create: newEvent,
    update: eventChanges,
    outdates: ["reservations"],
  }),
  reply: route({
    method: "PUT",
    path: "/events/:id/reply",
    access: "member",
    params: byId,
    body: newReply,
    response: groupEvent,
    queues: true,
  }),
  replies: route({
    method: "GET",
    path: "/events/:id/replies",
    access: "admin",
    params: byId,
    response: listOf(memberReply),
  }),
  file: route({ ...calendarFile, path: "/events/:id/event.ics", access: "member", params: byId }),
  subscription: route({ ...subscription, method: "GET", response: calendarSubscription }),
  /** Makes a new address, which ends the one before. */
  subscribe: route({ ...subscription, method: "POST", response: calendarSubscription }),
  unsubscribe: route({ ...subscription, method: "DELETE", response: done }),
  feed: route({
    ...calendarFile,
    path: "/calendar/:token/events.ics",
    access: "public",
    params: z.object({ token: title }),
  }),
};

export const eventRefusals = {} as const satisfies Refusals;
