import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { iso, millis, MINUTE_MS } from "@waidkreis/contracts/rules/time";
import type { LinkRequest, SignInProof } from "@waidkreis/contracts/schemas/account";
import { lock } from "../../infrastructure/database";
import {
  countCodeTry,
  countRecentLinks,
  findLinkByToken,
  insertLink,
  spendLink,
} from "../../infrastructure/repositories/sign-in-repository";
import { ensureUser } from "../../infrastructure/repositories/user-repository";
import type { Context } from "../context";
import { mailSignInLink } from "../jobs/account-jobs";
import { enqueue } from "../jobs/job";
import { Refusal } from "../refusal";
import { digest } from "../secrets";
import { startSession } from "./session-service";

/** Never looks at the users, so the answer cannot tell known addresses from unknown ones. */
export function requestLink(
  { db, now }: Context,
  { email, language }: LinkRequest,
  networkAddress: string,
): Promise<void> {
  const networkHash = digest(networkAddress);
  return db.transaction(async (tx) => {
    await lock(tx, `sign-in-network:${networkHash}`);
    await lock(tx, `sign-in:${email}`);
    const recent = await countRecentLinks(
      tx,
      email,
      networkHash,
      iso(millis(now()) - LIMITS.signInMinutes * MINUTE_MS),
    );
    if (recent.unusedForAddress >= LIMITS.signInMailsPerAddress || recent.fromNetwork >= LIMITS.signInMailsPerNetwork) {
      throw new Refusal("tooManyMails");
    }
    const linkId = await insertLink(tx, { email, language, networkHash, createdAt: iso(now()) });
    await enqueue(tx, mailSignInLink, { linkId });
  });
}

async function provenLinkId(
  { db, now }: Context,
  { token, email = "", code = "" }: SignInProof,
): Promise<string | undefined> {
  if (token) return (await findLinkByToken(db, digest(token)))?.id;
  const candidates = await countCodeTry(db, email, iso(now()));
  return candidates.find((link) => link.codeHash === digest(link.id + code))?.id;
}

export async function signIn(context: Context, proof: SignInProof): Promise<{ token: string; userId: string }> {
  // Outside the transaction, because a wrong try must stay counted.
  const linkId = await provenLinkId(context, proof);
  return context.db.transaction(async (tx) => {
    const link = linkId ? await spendLink(tx, linkId, iso(context.now())) : undefined;
    if (!link) throw new Refusal(proof.token ? "linkSpent" : "codeWrong");
    const user = await ensureUser(tx, link.email, link.language);
    if (user.status === "blocked") throw new Refusal("blocked");
    return { token: await startSession(tx, user.id, context.now()), userId: user.id };
  });
}
