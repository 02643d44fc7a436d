import { LONGEST_SLOT_HOURS } from "@waidkreis/contracts/rules/slots";
import { HOUR_MS, iso, millis, type Moment, type Span } from "@waidkreis/contracts/rules/time";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import { and, eq, gt, lt, sql, type SQL } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { users } from "../schema/accounts";
import { facilities } from "../schema/map";
import { reservations, type NewReservationRow } from "../schema/reservations";

type ReservationQuery = (db: Executor) => { execute(values: Record<string, unknown>): Promise<Reservation[]> };

const { id, groupId, facilityId, userId, start, end, status, eventId, guestName } = reservations;
const given = sql.placeholder;
const isActive = sql`${status} = 'active'`;
const endsLater = and(isActive, gt(end, given("start")));
const overlaps = and(endsLater, lt(start, given("end")));
const inGroup = eq(groupId, given("groupId"));

function prepareReservationQuery(name: string, ...conditions: (SQL | undefined)[]): ReservationQuery {
  return prepared((db) => {
    // Subqueries always use the primary key. With joins, the planner scans both tables whole for a large group.
    const facility = db.select({ name: facilities.name }).from(facilities).where(eq(facilities.id, facilityId));
    const user = db.select({ name: users.displayName }).from(users).where(eq(users.id, userId));
    const facilityName = sql<string>`${facility}`.as("facility_name");
    const userName = sql<string>`${user}`.as("user_name");
    return db
      .select({ id, facilityId, userId, start, end, status, eventId, guestName, facilityName, userName })
      .from(reservations)
      .where(and(...conditions))
      .orderBy(start, facilityName, id)
      .prepare(`reservations_${name}`);
  });
}

const byId = prepareReservationQuery("by_id", inGroup, eq(id, given("id")));
const ofUser = prepareReservationQuery("of_user", eq(userId, given("userId")), endsLater);
const ofGroup = prepareReservationQuery("of_group", inGroup, endsLater);
const ofSpan = prepareReservationQuery("of_span", inGroup, overlaps, lt(end, given("latestEnd")));
const ofStands = prepareReservationQuery("of_stands", sql`${facilityId} = any(${given("facilityIds")})`, overlaps);
const ofEvent = prepareReservationQuery("of_event", eq(eventId, given("eventId")), isActive);

export async function findReservation(db: Executor, groupId: string, id: string): Promise<Reservation | undefined> {
  return (await byId(db).execute({ groupId, id }))[0];
}

export function listUpcomingOfUser(db: Executor, userId: string, now: Moment): Promise<Reservation[]> {
  return ofUser(db).execute({ userId, start: iso(now) });
}

export function listOfGroupFrom(db: Executor, groupId: string, start: string): Promise<Reservation[]> {
  return ofGroup(db).execute({ groupId, start });
}

export function listOfGroupDuring(db: Executor, groupId: string, span: Span): Promise<Reservation[]> {
  // Bounds the index scan, which would otherwise run on through every later reservation.
  const latestEnd = iso(millis(span.end) + LONGEST_SLOT_HOURS * HOUR_MS);
  return ofSpan(db).execute({ groupId, ...span, latestEnd });
}

export function listOnStandsDuring(db: Executor, facilityIds: string[], span: Span): Promise<Reservation[]> {
  return ofStands(db).execute({ facilityIds, ...span });
}

export function listOfEvent(db: Executor, eventId: string): Promise<Reservation[]> {
  return ofEvent(db).execute({ eventId });
}

export async function insertReservations(tx: Executor, rows: NewReservationRow[]): Promise<void> {
  await tx.insert(reservations).values(rows);
}

/** Cancels the running and coming ones that match. Those that are over stay as the record of who sat where. */
export function cancelUpcoming(
  db: Executor,
  by: "id" | "facilityId" | "userId",
  value: string,
  now: Moment,
): Promise<Pick<Reservation, "userId" | "start">[]> {
  return db
    .update(reservations)
    .set({ status: "cancelled" })
    .where(and(eq(reservations[by], value), isActive, gt(end, iso(now))))
    .returning({ userId, start });
}

export async function deleteOfEvent(tx: Executor, ofEventId: string): Promise<void> {
  await tx.delete(reservations).where(eq(eventId, ofEventId));
}
