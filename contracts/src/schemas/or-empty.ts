import type * as z from "zod";

/** A text that a request may leave out or send as null. It is then empty. */
export function orEmpty(field: z.ZodString): z.ZodDefault<z.ZodType<string, string | null>> {
  return field
    .nullable()
    .transform((value) => value ?? "")
    .default("");
}
