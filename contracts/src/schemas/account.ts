import * as z from "zod";
import { bareCode } from "../rules/invite-code";
import { LIMITS } from "../rules/limits";
import { email, id, language, text, title } from "./common";
import { group } from "./groups";

export const role = z.enum(["member", "admin", "advertiser"]);
export const userStatus = z.enum(["pending", "active", "blocked"]);
export const pushTopic = z.enum(["news", "documents", "venison"]);

export const user = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  groupId: id.nullable(),
  role,
  status: userStatus,
  pushOptIns: z.array(pushTopic),
  /** Null until the member has been asked. */
  mailAlerts: z.boolean().nullable(),
  language,
  group: group.nullable(),
  mayFoundGroup: z.boolean(),
});

export const named = z.object({ displayName: title });
export const accountChanges = named.extend({ language, mailAlerts: z.boolean() }).partial();

export const linkRequest = z.object({ email, language: language.default("de") });

export const signInCode = text()
  .overwrite(bareCode)
  .regex(new RegExp(`^\\d{${LIMITS.signInCodeDigits}}$`), "signInCode");

export const signInProof = z
  .object({ token: title.optional(), email: email.optional(), code: signInCode.optional() })
  .refine((proof) => proof.token ?? proof.email ?? proof.code, { path: ["token"], error: "required" })
  .refine((proof) => proof.token ?? proof.email, { path: ["email"], error: "required" })
  .refine((proof) => proof.token ?? proof.code, { path: ["code"], error: "required" });

export type User = z.infer<typeof user>;
export type Role = z.infer<typeof role>;
export type UserStatus = z.infer<typeof userStatus>;
export type PushTopic = z.infer<typeof pushTopic>;
export type LinkRequest = z.infer<typeof linkRequest>;
export type SignInProof = z.infer<typeof signInProof>;
