import { eq, lt, sql } from "drizzle-orm";
import type { Account } from "../../core/context";
import { createBatchedLookup } from "../batched-lookup";
import { prepared, type Database, type Executor } from "../database";
import { groups, sessions, users } from "../schema/accounts";

export type SessionKey = "tokenHash" | "mediaHash";
type Session = Account & { lastUsedAt: string };

function createSessionLookup(key: SessionKey): (db: Database, hash: string) => Promise<Session | undefined> {
  const { id, email, displayName, role, status, language, groupId } = users;
  const { timeZone, seasonStartMonth } = groups;
  // The subquery hides the array length from the planner, which then reuses one generic plan for every batch size.
  const hashes = sql`(select ${sql.placeholder("hashes")}::text[])::text[]`;
  const statement = prepared((db) =>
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
        hash: sessions[key],
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(groups, eq(groups.id, users.groupId))
      .where(sql`${sessions[key]} = any(${hashes})`)
      .prepare(`sessions_by_${key}`),
  );
  return createBatchedLookup(async (db, keys) => {
    const rows = await statement(db).execute({ hashes: keys });
    return new Map(rows.map((row) => [row.hash, row]));
  });
}

const sessionLookups = { tokenHash: createSessionLookup("tokenHash"), mediaHash: createSessionLookup("mediaHash") };

export function findSession(db: Database, key: SessionKey, hash: string): Promise<Session | undefined> {
  return sessionLookups[key](db, hash);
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
