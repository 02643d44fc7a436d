import type { Span } from "@waidkreis/contracts/rules/time";
import { and, eq, inArray, not, notExists, sql, type SQL } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { claimedIds, users, type UserRow } from "../schema/accounts";
import { facilities, type FacilityRow } from "../schema/map";
import { reservations } from "../schema/reservations";

type Attempt = Span & Record<"id" | "kind" | "groupId" | "facilityId" | "userId", string>;

/**
 * Whoever reserves locks the stands first, in the order of their ids. Racers then wait in line instead of deadlocking
 * inside the exclusion constraint, and no stand is closed halfway through.
 */
export function lockStands(tx: Executor, groupId: string, ids: string[]): Promise<FacilityRow[]> {
  const chosen = and(eq(facilities.groupId, groupId), inArray(facilities.id, ids));
  return tx.select().from(facilities).where(chosen).orderBy(facilities.id).for("no key update");
}

/** Keeps them from being blocked halfway through, which would leave the new reservations standing. */
export function lockHunters(tx: Executor, groupId: string, ids: string[]): Promise<UserRow[]> {
  const chosen = and(eq(users.groupId, groupId), inArray(users.id, ids));
  return tx.select().from(users).where(chosen).orderBy(users.id).for("share");
}

const reserveAtOnce = prepared((db) => {
  const given = (name: keyof Attempt, type = "uuid"): SQL<string> => sql`${sql.placeholder(name)}::${sql.raw(type)}`;
  const approved = db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, given("userId")), sql`${users.status} = 'active'`))
    .for("share");
  const claimed = db
    .select()
    .from(claimedIds)
    .where(eq(claimedIds.id, given("id")));
  const stand = and(eq(facilities.id, given("facilityId")), eq(facilities.groupId, given("groupId")));
  const row = db
    .select({
      id: given("id").as("id"),
      groupId: facilities.groupId,
      facilityId: facilities.id,
      userId: given("userId").as("user_id"),
      start: given("start", "timestamptz").as("start"),
      end: given("end", "timestamptz").as("end"),
      status: sql`'active'`.as("status"),
      eventId: sql`null::uuid`.as("event_id"),
      guestName: sql`null`.as("guest_name"),
    })
    .from(facilities)
    .where(and(stand, facilities.reservable, not(facilities.closed), sql`exists ${approved}`, notExists(claimed)))
    .for("no key update");
  const { id, userId, facilityId } = reservations;
  const stored = db
    .$with("stored")
    .as(db.insert(reservations).select(row).onConflictDoNothing().returning({ id, userId, facilityId }));
  const itsClaim = db
    .select({ id: stored.id, kind: given("kind", "text").as("kind"), userId: stored.userId })
    .from(stored);
  return db
    .with(stored, db.$with("claim").as(db.insert(claimedIds).select(itsClaim).onConflictDoNothing()))
    .select({ facilityName: facilities.name })
    .from(stored)
    .innerJoin(facilities, eq(facilities.id, stored.facilityId))
    .prepare("reserve_at_once");
});

/**
 * Locks the stand, stores the reservation and claims its id, in one round trip. Where anything stands in the way it
 * stores nothing and returns nothing.
 */
export async function reserveIfFree(db: Executor, attempt: Attempt): Promise<{ facilityName: string } | undefined> {
  return (await reserveAtOnce(db).execute({ ...attempt }))[0];
}
