import * as z from "zod";
import { bodyText, changesOf, id, instant, text, title } from "./common";
import { orEmpty } from "./or-empty";

export const EVENT_KINDS = ["generalMeeting", "drivenHunt", "shootingDay", "anniversary", "ball"] as const;
export const MAX_GUESTS = 20;

const eventFields = z.object({
  title,
  /** One of `EVENT_KINDS`, or any other text. */
  kind: orEmpty(text()),
  start: instant,
  end: instant,
  /** The server then widens `start` and `end` to the group's midnights. */
  allDay: z.boolean().default(false),
  place: orEmpty(text()),
  description: orEmpty(bodyText),
});

export const newEvent = eventFields.extend({ id: id.optional() });
export const eventChanges = changesOf(eventFields);

export const replyAnswer = z.enum(["yes", "maybe", "no"]);
const reply = z.object({ answer: replyAnswer, guests: z.int() });
export const newReply = z.object({ answer: replyAnswer, guests: z.int().min(0).max(MAX_GUESTS).nullish() });

export const groupEvent = z.object({
  id,
  groupId: id,
  title: z.string(),
  kind: z.string(),
  start: instant,
  end: instant,
  allDay: z.boolean(),
  place: z.string(),
  description: z.string(),
  /** Members per answer, and the guests of those who said yes. */
  replies: z.object({ yes: z.int(), maybe: z.int(), no: z.int(), guests: z.int() }),
  myReply: reply.nullable(),
});

/** `answer` is null for a member who has not answered. */
export const memberReply = reply.extend({ userId: id, displayName: z.string(), answer: replyAnswer.nullable() });

/** `url` is null until the member asks for an address. */
export const calendarSubscription = z.object({ url: z.string().nullable() });

export type EventKind = (typeof EVENT_KINDS)[number];
export type GroupEvent = z.infer<typeof groupEvent>;
export type NewEvent = z.infer<typeof newEvent>;
export type EventChanges = z.infer<typeof eventChanges>;
export type ReplyAnswer = z.infer<typeof replyAnswer>;
export type Reply = z.infer<typeof reply>;
export type NewReply = z.infer<typeof newReply>;
export type MemberReply = z.infer<typeof memberReply>;
export type CalendarSubscription = z.infer<typeof calendarSubscription>;
