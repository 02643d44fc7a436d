import * as z from "zod";
import { LIMITS } from "../rules/limits";
import { role, user, userStatus } from "./account";
import { email, id, text } from "./common";

export const member = user.pick({ id: true, email: true, displayName: true, groupId: true, role: true, status: true });
export const memberChanges = z.object({ role, status: userStatus }).partial();
export const approvals = z.object({ ids: z.array(id).min(1).max(LIMITS.importRows) });

export const invitee = z.object({ email, name: text().default("") });
export const invitations = z.object({ items: z.array(invitee).min(1).max(LIMITS.importRows) });
/** `skipped` counts members, and those whom the current code was mailed to within the last week. */
export const invitationResult = z.object({ invited: z.int(), skipped: z.int() });

export type Member = z.infer<typeof member>;
export type MemberChanges = z.infer<typeof memberChanges>;
export type Invitee = z.infer<typeof invitee>;
export type InvitationResult = z.infer<typeof invitationResult>;
