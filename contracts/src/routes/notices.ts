import { done, listOf, pageQuery } from "../schemas/common";
import {
  deviceToken,
  notice,
  readNotices,
  stopToken,
  topicChoice,
  unreadNotices,
  unreadQuery,
} from "../schemas/notices";
import { route, type Refusals } from "./route";

const mailStop = { path: "/push/mail-stop", access: "public", query: stopToken, serves: "text/html" } as const;

export const noticeRoutes = {
  list: route({ method: "GET", path: "/notices", access: "member", query: pageQuery, response: listOf(notice) }),
  /** Given the current stamp, it waits for a change. Pending members call it too, to hear of their approval. */
  unread: route({
    method: "GET",
    path: "/notices/unread",
    access: "account",
    query: unreadQuery,
    response: unreadNotices,
  }),
  markRead: route({ method: "POST", path: "/notices/read", access: "member", body: readNotices, response: done }),
  setTopics: route({
    method: "PUT",
    path: "/push/topics",
    access: "account",
    body: topicChoice,
    response: topicChoice,
    outdates: ["me"],
  }),
  registerDevice: route({
    method: "POST",
    path: "/push/devices",
    access: "account",
    body: deviceToken,
    response: done,
  }),
  /** The page that asks. It changes nothing, since mail scanners open links. */
  openMailStop: route({ ...mailStop, method: "GET" }),
  stopMails: route({ ...mailStop, method: "POST" }),
};

export const noticeRefusals = {
  stopLinkUnknown: [404, "This link is incomplete, or its account no longer exists."],
} as const satisfies Refusals;
