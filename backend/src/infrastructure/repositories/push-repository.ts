import { eq, lt } from "drizzle-orm";
import { only, type Executor } from "../database";
import { users, type UserRow } from "../schema/accounts";
import { mailStopTokens, pushCounts, pushDevices } from "../schema/notices";

/** A device belongs to whoever signed in on it last. */
export async function saveDevice(db: Executor, device: typeof pushDevices.$inferInsert): Promise<void> {
  await db.insert(pushDevices).values(device).onConflictDoUpdate({ target: pushDevices.token, set: device });
}

export async function deleteDevicesSilentSince(db: Executor, since: string): Promise<void> {
  await db.delete(pushDevices).where(lt(pushDevices.registeredAt, since));
}

export async function deletePushCountsBefore(db: Executor, day: string): Promise<void> {
  await db.delete(pushCounts).where(lt(pushCounts.day, day));
}

/** Returns the user's token, which is the one offered if they had none. */
export async function ensureStopToken(db: Executor, userId: string, offered: string): Promise<string> {
  return only(
    await db
      .insert(mailStopTokens)
      .values({ userId, token: offered })
      .onConflictDoUpdate({ target: mailStopTokens.userId, set: { userId } })
      .returning(),
  ).token;
}

export async function findUserByStopToken(db: Executor, token: string): Promise<UserRow | undefined> {
  const [row] = await db
    .select()
    .from(mailStopTokens)
    .innerJoin(users, eq(users.id, mailStopTokens.userId))
    .where(eq(mailStopTokens.token, token));
  return row?.users;
}
