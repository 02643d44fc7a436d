import * as z from "zod";
import { changesOf, id, instant, mediaKey, text, title } from "./common";

export const documentFields = z.object({
  /** Empty for a document outside any folder. A folder exists as long as a document names it. */
  folder: text().default(""),
  title,
  fileKey: mediaKey,
});

export const newDocument = documentFields.extend({ id: id.optional() });
export const documentChanges = changesOf(documentFields);

export const groupDocument = documentFields.extend({
  id,
  groupId: id,
  contentType: z.string(),
  sizeBytes: z.int(),
  uploadedAt: instant,
});

export type NewDocument = z.infer<typeof newDocument>;
export type DocumentChanges = z.infer<typeof documentChanges>;
export type GroupDocument = z.infer<typeof groupDocument>;
