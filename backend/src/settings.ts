import { LIMITS } from "@waidkreis/contracts/rules/limits";
import * as z from "zod";
import { LEGAL_TEMPLATES_DIR } from "./paths";

const count = z.coerce.number("must be a number").int("must be a whole number").min(1, "must be at least 1");

const schema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must look like https://host" })
    .regex(/^\w+:\/\/[^/?#]+\/?$/, "must look like https://host, with no path")
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: "must look like smtp://host:port" }),
  MAIL_FROM: z.string().regex(/\S@\S/, "must hold an e-mail address"),
  PORT: z.coerce
    .number("must be a number")
    .int("must be a whole number")
    .min(0, "must be 0 to 65535")
    .max(65_535, "must be 0 to 65535")
    .default(3000),
  HOST: z.string().default("127.0.0.1"),
  MEDIA_DIR: z.string().default("data/media"),
  LEGAL_DIR: z.string().default(LEGAL_TEMPLATES_DIR),
  GROUP_FOUNDERS: z
    .string()
    .default("")
    .transform((list): string[] => list.toLowerCase().match(/[^\s,;]+/g) ?? [])
    .pipe(z.array(z.string().regex(/^\*$|.@./, "must list e-mail addresses, or be *"))),
  RATE_LIMIT_PER_MINUTE: count.default(LIMITS.requestsPerMinute),
  GROUP_STORAGE_GB: z.coerce
    .number("must be a number")
    .positive("must be above 0")
    .default(LIMITS.groupStorageGigabytes),
  DATABASE_POOL_SIZE: count.min(4, "must be at least 4").default(12),
  S3_URL: z.url({ protocol: /^https?$/, error: "must look like https://key:secret@host/bucket" }).optional(),
  S3_REGION: z.string().default("us-east-1"),
  TRUSTED_PROXIES: z.string().optional(),
  GOOGLE_MAPS_WEB_KEY: z.string().optional(),
  GOOGLE_MAPS_MAP_ID: z.string().default("DEMO_MAP_ID"),
  LOG_LEVEL: z
    .enum(["debug", "info", "warn", "error", "silent"], "must be debug, info, warn, error or silent")
    .default("info"),
});

export type Settings = z.infer<typeof schema>;

export class SettingError extends Error {}

/** An empty value counts as unset, as Compose passes unset ones that way. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const name = String(issue?.path[0]);
  throw new SettingError(`${name} ${given[name] ? issue?.message : "is not set"}.`);
}
