import appLinks from "@waidkreis/contracts/app-links.json" with { type: "json" };
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import * as z from "zod";
import { LEGAL_TEMPLATES_DIR } from "./paths";

function wholeNumber(min: number, max = 1e9): z.ZodCoercedNumber {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
}

function listOf(entry: z.ZodType<string, string>): z.ZodType<string[], string | undefined> {
  return z
    .string()
    .default("")
    .transform((list): string[] => list.match(/[^\s,;]+/g) ?? [])
    .pipe(z.array(entry));
}

const schema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must look like https://host" })
    .regex(/^\w+:\/\/[^/?#]+\/?$/, "must look like https://host, with no path")
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: "must look like smtp://host:port" }),
  MAIL_FROM: z.string().regex(/\S@\S/, "must hold an e-mail address"),
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  MEDIA_DIR: z.string().default("data/media"),
  LEGAL_DIR: z.string().default(LEGAL_TEMPLATES_DIR),
  GROUP_FOUNDERS: listOf(
    z
      .string()
      .toLowerCase()
      .regex(/^\*$|.@./, "must list e-mail addresses, or be *"),
  ),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, Number.MAX_SAFE_INTEGER).default(LIMITS.requestsPerMinute),
  GROUP_STORAGE_GB: z.coerce
    .number("must be a number")
    .positive("must be above 0")
    .default(LIMITS.groupStorageGigabytes),
  DATABASE_POOL_SIZE: wholeNumber(6, 500).default(14),
  S3_URL: z
    .string()
    .regex(/^https?:\/\/[^:/@]+:[^/@]+@[^/@]+\/[^/]+\/?$/, "must look like https://key:secret@host/bucket")
    .optional(),
  S3_REGION: z.string().default("us-east-1"),
  TRUSTED_PROXIES: listOf(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal"])],
      "must list addresses, ranges, loopback or uniquelocal",
    ),
  ),
  GOOGLE_MAPS_WEB_KEY: z.string().optional(),
  GOOGLE_MAPS_MAP_ID: z.string().default("DEMO_MAP_ID"),
  APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, "must look like de.example.app")
    .default(appLinks.defaultAppId),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, "must be ten capitals or digits")
    .optional(),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, "must list fingerprints like AB:CD:…"),
  ),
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

/** Blames a setting for a failure at the start. */
export function unusable(setting: string): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    const cause = (error.cause ?? error) as NodeJS.ErrnoException;
    throw error instanceof SettingError
      ? error
      : new SettingError(`${setting} cannot be used: ${cause.message || cause.code}.`);
  };
}
