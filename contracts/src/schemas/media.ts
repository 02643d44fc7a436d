import * as z from "zod";
import { mediaKey } from "./common";

export const mediaKind = z.enum(["image", "video", "pdf"]);

export const mediaFacts = z.object({
  key: mediaKey,
  kind: mediaKind,
  contentType: z.string(),
  sizeBytes: z.int(),
  /** In pixels, upright. Null for a PDF. */
  width: z.int().nullable(),
  height: z.int().nullable(),
  /** Null for all but videos. */
  seconds: z.number().nullable(),
});

export const mediaSize = z.enum(["full", "thumbnail"]);

export type MediaKind = z.infer<typeof mediaKind>;
export type MediaFacts = z.infer<typeof mediaFacts>;
export type MediaSize = z.infer<typeof mediaSize>;
