import * as z from "zod";
import { bareCode } from "../rules/invite-code";
import { isTimeZone } from "../rules/time";
import { changesOf, id, instant, text, title } from "./common";

export const groupType = z.enum(["community", "district", "association"]);

export const groupFields = z.object({
  name: title,
  type: groupType,
  timeZone: title.refine(isTimeZone, "timeZone"),
  seasonStartMonth: z.int().min(1).max(12),
});

export const group = groupFields.extend({
  id,
  /** Null for everyone but admins. */
  inviteCode: z.string().nullable(),
  createdAt: instant,
});

export const groupSummary = group.pick({ id: true, name: true, type: true });
export const groupChanges = changesOf(groupFields);
export const newGroup = z.object({ id: id.optional(), displayName: title, name: title, type: groupType });
export const inviteCode = text().overwrite(bareCode).min(1);

export const joinRequest = z
  .object({ displayName: title, inviteCode: inviteCode.optional(), groupId: id.optional() })
  .refine((request) => request.inviteCode ?? request.groupId, { path: ["inviteCode"], error: "required" });

export type Group = z.infer<typeof group>;
export type GroupSummary = z.infer<typeof groupSummary>;
export type GroupChanges = z.infer<typeof groupChanges>;
export type NewGroup = z.infer<typeof newGroup>;
export type JoinRequest = z.infer<typeof joinRequest>;
