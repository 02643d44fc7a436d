import * as z from "zod";
import { pushTopic } from "./account";
import { id, instant, text, title } from "./common";

/** What goes to everyone who follows its topic. */
const pushKind = z.enum(["news", "document", "venison"]);

/** What concerns one person. It is listed without an alert. */
const personalKind = z.enum([
  "joinRequest",
  "approved",
  "standDeleted",
  "standUnreservable",
  "standClosed",
  "standAssigned",
  "standMoved",
  "standWithdrawn",
  "eventMoved",
  "eventCancelled",
  "shotPassedOn",
  "shotBooked",
  "shotDismissed",
  "defectReported",
  "registerApproved",
]);

export const notice = z.object({
  id,
  kind: z.enum([...pushKind.options, ...personalKind.options]),
  /** Null for a personal notice. */
  topic: pushTopic.nullable(),
  targetId: id,
  /** What it is about, such as a post's title or a stand's name. The reader's side words the rest. */
  title: z.string(),
  detail: z.string(),
  /** When the thing itself takes place, such as the start of a cancelled reservation. */
  at: instant.nullable(),
  alert: z.boolean(),
  read: z.boolean(),
  createdAt: instant,
});

export const unreadNotices = z.object({
  /** Changes whenever the rest does. */
  stamp: z.string(),
  count: z.int(),
  /** Only the newest of them. */
  items: z.array(notice),
});

export const unreadQuery = z.object({ stamp: title.optional() });
export const readNotices = z
  .object({ ids: z.array(id).max(100).optional(), until: instant.optional() })
  .refine((which) => which.ids ?? which.until, { path: ["ids"], error: "required" });
export const topicChoice = z.object({ topics: z.array(pushTopic).max(20) });
export const deviceToken = z.object({ token: text(512).min(1) });
export const stopToken = z.object({ token: title });

export type Notice = z.infer<typeof notice>;
export type NoticeKind = Notice["kind"];
export type PushKind = z.infer<typeof pushKind>;
export type PersonalKind = z.infer<typeof personalKind>;
export type UnreadNotices = z.infer<typeof unreadNotices>;
export type ReadNotices = z.infer<typeof readNotices>;
