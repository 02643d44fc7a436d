import * as z from "zod";
import { LIMITS } from "../rules/limits";
import { bodyText, changesOf, id, instant, mediaKey, text, title } from "./common";
import { mediaFacts } from "./media";

/** The server tells a file's kind from its bytes, so a `kind` sent along is ignored. */
const attached = z.object({ key: mediaKey, name: text().nullish() });
const attachment = mediaFacts.omit({ contentType: true }).extend({ name: z.string() });

const newsFields = z.object({
  title,
  body: bodyText.default(""),
  attachments: z.array(attached).max(LIMITS.attachments).default([]),
  pinned: z.boolean().default(false),
});

export const newNewsPost = newsFields.extend({ id: id.optional(), pushed: z.boolean().default(false) });
export const newsChanges = changesOf(newsFields);

export const newsPost = newsFields.extend({
  id,
  groupId: id,
  authorId: id,
  authorName: z.string(),
  attachments: z.array(attachment),
  pushed: z.boolean(),
  createdAt: instant,
});

export type NewsPost = z.infer<typeof newsPost>;
export type NewsAttachment = z.infer<typeof attachment>;
export type NewNewsPost = z.infer<typeof newNewsPost>;
export type NewsChanges = z.infer<typeof newsChanges>;
