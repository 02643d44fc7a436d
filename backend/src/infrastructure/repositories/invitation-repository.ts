import { and, eq, gt, lt } from "drizzle-orm";
import type { Executor } from "../database";
import { invitations, wrongInviteCodes } from "../schema/accounts";

/** Returns the addresses that were not noted before. */
export async function noteInvitations(db: Executor, rows: (typeof invitations.$inferInsert)[]): Promise<string[]> {
  if (rows.length === 0) return [];
  const noted = await db.insert(invitations).values(rows).onConflictDoNothing().returning({ email: invitations.email });
  return noted.map(({ email }) => email);
}

export async function deleteInvitationsExpiredBy(db: Executor, now: string): Promise<void> {
  await db.delete(invitations).where(lt(invitations.expiresAt, now));
}

export async function countWrongCodes(db: Executor, userId: string, since: string): Promise<number> {
  return db.$count(wrongInviteCodes, and(eq(wrongInviteCodes.userId, userId), gt(wrongInviteCodes.createdAt, since)));
}

export async function insertWrongCode(db: Executor, userId: string, createdAt: string): Promise<void> {
  await db.insert(wrongInviteCodes).values({ userId, createdAt });
}

export async function deleteWrongCodesBefore(db: Executor, before: string): Promise<void> {
  await db.delete(wrongInviteCodes).where(lt(wrongInviteCodes.createdAt, before));
}
