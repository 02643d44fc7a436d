import { DAY_MS, iso, millis } from "@waidkreis/contracts/rules/time";
import type { InvitationResult, Invitee } from "@waidkreis/contracts/schemas/members";
import { findGroup } from "../../infrastructure/repositories/group-repository";
import { noteInvitations } from "../../infrastructure/repositories/invitation-repository";
import { listMembers } from "../../infrastructure/repositories/user-repository";
import type { Actor, Context } from "../context";
import { mailInvitation } from "../jobs/account-jobs";
import { enqueue } from "../jobs/job";
import { found } from "../refusal";

const QUIET_DAYS = 7;

/** Mails each address once, so that a repeated request or a second import bothers nobody. */
export function invite({ db, now }: Context, actor: Actor, invitees: Invitee[]): Promise<InvitationResult> {
  const { groupId, language, displayName: inviter } = actor;
  return db.transaction(async (tx) => {
    const { name: groupName, inviteCode: code } = found(await findGroup(tx, groupId));
    const names = new Map(invitees.map(({ email, name }) => [email, name]));
    for (const member of await listMembers(tx, groupId)) names.delete(member.email);

    const expiresAt = iso(millis(now()) + QUIET_DAYS * DAY_MS);
    const fresh = await noteInvitations(
      tx,
      [...names.keys()].map((email) => ({ groupId, email, code, expiresAt })),
    );
    const mails = fresh.map((to) => ({ to, name: names.get(to) ?? "", language, inviter, groupName, code }));
    await enqueue(tx, mailInvitation, ...mails);
    return { invited: fresh.length, skipped: invitees.length - fresh.length };
  });
}
