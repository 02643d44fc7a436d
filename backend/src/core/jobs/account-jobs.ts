import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { DAY_MS, iso, millis, MINUTE_MS } from "@waidkreis/contracts/rules/time";
import type { Language } from "@waidkreis/contracts/schemas/common";
import { deleteExhaustedJobs } from "../../infrastructure/job-queue";
import {
  deleteInvitationsExpiredBy,
  deleteWrongCodesBefore,
} from "../../infrastructure/repositories/invitation-repository";
import { deleteSessionsUnusedSince } from "../../infrastructure/repositories/session-repository";
import { armLink, deleteLinksBefore } from "../../infrastructure/repositories/sign-in-repository";
import { invitationMail, signInMail, type Invitation } from "../factories/account-mail-factory";
import { digest, newCode, newToken } from "../secrets";
import type { Job } from "./job";

/** Token and code are made at the moment of sending, so neither ever waits in the queue. */
export const mailSignInLink: Job<{ linkId: string }> = {
  name: "mail_sign_in_link",
  pool: "signInMail",
  maxAttempts: 9,
  async run({ db, mailer, settings, now }, { linkId }) {
    const token = newToken();
    const code = newCode("0123456789", LIMITS.signInCodeDigits);
    const link = await armLink(db, linkId, {
      tokenHash: digest(token),
      codeHash: digest(linkId + code),
      expiresAt: iso(millis(now()) + LIMITS.signInMinutes * MINUTE_MS),
    });
    if (!link) return;
    await mailer.send({
      to: link.email,
      ...signInMail(link.language, `${settings.PUBLIC_URL}/sign-in#token=${token}`, code),
    });
  },
};

export const mailInvitation: Job<Invitation & { to: string; language: Language }> = {
  name: "mail_invitation",
  pool: "bulkMail",
  run: ({ mailer, settings }, { to, language, ...invitation }) =>
    mailer.send({ to, ...invitationMail(language, settings.PUBLIC_URL, invitation) }),
};

export const sweepSignIns: Job<void> = {
  name: "sweep_sign_ins",
  schedule: "10 * * * *",
  async run({ db, now }) {
    const daysAgo = (days: number): string => iso(millis(now()) - days * DAY_MS);
    await deleteLinksBefore(db, daysAgo(1));
    await deleteWrongCodesBefore(db, daysAgo(1));
    await deleteInvitationsExpiredBy(db, daysAgo(0));
    await deleteSessionsUnusedSince(db, daysAgo(LIMITS.sessionDays));
    await deleteExhaustedJobs(db);
  },
};

export const accountJobs: Job[] = [mailSignInLink, mailInvitation, sweepSignIns];
