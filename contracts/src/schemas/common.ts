import * as z from "zod";
import { LIMITS } from "../rules/limits";

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const PLAUSIBLE_YEAR = /^(19[7-9]|2[01]\d)\d-/;

/** Any text that a user types. It may be empty. */
export function text(maxLength: number = LIMITS.titleLength): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((value) => !UNSTORABLE.test(value), "badCharacter");
}

export const id = z.guid().toLowerCase();
export const title = text().min(1);
export const bodyText = text(LIMITS.bodyLength);
export const email = text().toLowerCase().min(1).regex(z.regexes.email, "email");
export const instant = z.iso.datetime({ offset: true }).regex(PLAUSIBLE_YEAR, "date");
export const day = z.iso.date().regex(PLAUSIBLE_YEAR, "date");
export const clock = z.iso.time({ precision: -1 });
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });
export const mediaKey = id;
export const mediaKeys = z.array(mediaKey).max(LIMITS.attachments);
export const language = z.enum(["de", "en"]);

export const byId = z.object({ id });
export const done = z.object({ ok: z.literal(true) });
export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d_\d{1,13}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/)
    .optional(),
});

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

type Changes<Shape extends z.ZodRawShape> = z.ZodObject<{
  [Key in keyof Shape]: z.ZodOptional<Shape[Key] extends z.ZodDefault<infer Inner> ? Inner : Shape[Key]>;
}>;

/** The body of a PATCH. Unlike `.partial()` it drops defaults, which would overwrite the fields left out. */
export function changesOf<Shape extends z.ZodRawShape>(fields: z.ZodObject<Shape>): Changes<Shape> {
  const entries = Object.entries(fields.shape).map(([key, field]) => [
    key,
    z.optional(field instanceof z.ZodDefault ? field.unwrap() : field),
  ]);
  return z.object(Object.fromEntries(entries)) as Changes<Shape>;
}

export type Point = z.infer<typeof point>;
export type Language = z.infer<typeof language>;
export type ErrorBody = z.infer<typeof errorBody>;
export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}
