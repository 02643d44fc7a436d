import { eq, lt, sql } from "drizzle-orm";
import type { Account } from "../../core/context";
import { prepared, type Executor } from "../database";
import { groups, sessions, users } from "../schema/accounts";

export type SessionKey = "tokenHash" | "mediaHash";
type Session = Account & { lastUsedAt: string };
type Lookup = (db: Executor) => { execute(values: { hash: string }): Promise<Session[]> };

function lookupBy(key: SessionKey): Lookup {
  const { id, email, displayName, role, status, language, groupId } = users;
  const { timeZone, seasonStartMonth } = groups;
  return prepared((db) =>
    db
      .select({
        id,
        email,
        displayName,
        role,
        status,
        language,
        groupId,
        timeZone,
        seasonStartMonth,
        lastUsedAt: sessions.lastUsedAt,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(groups, eq(groups.id, users.groupId))
      .where(eq(sessions[key], sql.placeholder("hash")))
      .prepare(`session_by_${key}`),
  );
}

const lookups: Record<SessionKey, Lookup> = { tokenHash: lookupBy("tokenHash"), mediaHash: lookupBy("mediaHash") };

export async function findSession(db: Executor, key: SessionKey, hash: string): Promise<Session | undefined> {
  return (await lookups[key](db).execute({ hash }))[0];
}

export async function insertSession(db: Executor, session: typeof sessions.$inferInsert): Promise<void> {
  await db.insert(sessions).values(session);
}

export async function touchSession(db: Executor, key: SessionKey, hash: string, lastUsedAt: string): Promise<void> {
  await db.update(sessions).set({ lastUsedAt }).where(eq(sessions[key], hash));
}

export async function deleteSession(db: Executor, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSessionsUnusedSince(db: Executor, since: string): Promise<void> {
  await db.delete(sessions).where(lt(sessions.lastUsedAt, since));
}
