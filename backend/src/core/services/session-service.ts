import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { DAY_MS, HOUR_MS, iso, millis } from "@waidkreis/contracts/rules/time";
import type { Executor } from "../../infrastructure/database";
import {
  deleteSession,
  findSession,
  insertSession,
  touchSession,
  type SessionKey,
} from "../../infrastructure/repositories/session-repository";
import type { Account, Context } from "../context";
import { digest, newToken } from "../secrets";

/** Derived one way from the session's token, so that it opens media and nothing else. */
export function mediaTokenOf(sessionToken: string): string {
  return digest(`media:${sessionToken}`);
}

export async function startSession(tx: Executor, userId: string, now: Date): Promise<string> {
  const token = newToken();
  await insertSession(tx, {
    userId,
    tokenHash: digest(token),
    mediaHash: digest(mediaTokenOf(token)),
    lastUsedAt: iso(now),
  });
  return token;
}

export function endSession({ db }: Context, token: string): Promise<void> {
  return deleteSession(db, digest(token));
}

function accountBy(key: SessionKey): (context: Context, secret: string) => Promise<Account | undefined> {
  return async ({ db, now }, secret) => {
    const hash = digest(secret);
    const session = await findSession(db, key, hash);
    if (!session) return undefined;
    const idle = millis(now()) - millis(session.lastUsedAt);
    if (idle > LIMITS.sessionDays * DAY_MS) return undefined;
    // Noting every use would turn each read into a write.
    if (idle > HOUR_MS) await touchSession(db, key, hash, iso(now()));
    return session;
  };
}

export const accountOfToken = accountBy("tokenHash");
export const accountOfMediaToken = accountBy("mediaHash");
