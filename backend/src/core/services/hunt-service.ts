import { movedHours, sameHunter } from "@waidkreis/contracts/rules/hunt-plan";
import { isOver, lengthProblem, sameSpan, spanOf } from "@waidkreis/contracts/rules/slots";
import { liesInPast, type Span } from "@waidkreis/contracts/rules/time";
import type { Assignment, NewPlan, Plan, Reservation } from "@waidkreis/contracts/schemas/reservations";
import type { Executor } from "../../infrastructure/database";
import { eventRecords } from "../../infrastructure/repositories/event-repository";
import { deleteOfEvent, listOfEvent } from "../../infrastructure/repositories/reservation-repository";
import type { EventRow } from "../../infrastructure/schema/events";
import type { Actor, Context } from "../context";
import { wholeList } from "../factories/list-factory";
import { found, invalid } from "../refusal";
import { book, lockSeats } from "./booking-service";
import { lockMembership } from "./member-service";
import { tell, withdrawNotices } from "./notice-service";

type Hunt = Pick<EventRow, "id" | "title" | "start" | "end" | "allDay">;

function planOf(event: Hunt, items: Reservation[]): Plan {
  return { ...wholeList(items), ...spanOf(items[0] ?? event) };
}

function sameSeat(one: Assignment, other: Assignment): boolean {
  return one.facilityId === other.facilityId && sameHunter(one, other);
}

/** Only those hear whose stand or hours changed. A member hears for their guests. */
async function tellHunters(
  tx: Executor,
  actor: Actor,
  event: Hunt,
  before: Reservation[],
  after: Reservation[],
  now: Date,
): Promise<void> {
  const placed = after.flatMap((seat) => {
    const earlier = before.find((old) => sameSeat(old, seat));
    return earlier && sameSpan(earlier, seat)
      ? []
      : [{ seat, kind: earlier ? "standMoved" : "standAssigned" } as const];
  });
  const dropped = before
    .filter((old) => !after.some((seat) => sameSeat(old, seat)))
    .filter((old) => !placed.some(({ seat, kind }) => kind === "standAssigned" && sameHunter(old, seat)))
    .map((seat) => ({ seat, kind: "standWithdrawn" }) as const);
  const about = { groupId: actor.groupId, targetId: event.id, title: event.title };
  for (const { seat, kind } of [...dropped, ...placed]) {
    if (seat.userId === actor.id || isOver(seat, now)) continue;
    await tell(tx, [seat.userId], { ...about, kind, detail: seat.facilityName, at: seat.start });
  }
}

async function replacePlan(
  tx: Executor,
  actor: Actor,
  event: Hunt,
  { before, items, hours }: { before: Reservation[]; items: Assignment[]; hours: Span },
  now: Date,
): Promise<Plan> {
  // A seat that stays keeps its id, which a cancellation waiting in its holder's outbox may name.
  const seats = items.map((item) => ({
    ...item,
    eventId: event.id,
    id: before.find((old) => sameSeat(old, item))?.id,
  }));
  // Before the old rows go: whoever waits for those holds their stand's lock.
  await lockSeats(tx, actor.groupId, [...before, ...seats]);
  await deleteOfEvent(tx, event.id);
  await book(tx, actor.groupId, seats, hours);
  const after = await listOfEvent(tx, event.id);
  await tellHunters(tx, actor, event, before, after, now);
  return planOf(event, after);
}

/** A plan under way can still be changed, as long as its start stays. */
function checkHours(hours: Span, [earlier]: Reservation[], now: Date): void {
  const problem = lengthProblem(hours);
  if (problem) throw invalid({ end: problem });
  const underWay = earlier?.start === hours.start && !isOver(hours, now);
  if (liesInPast(hours.start, now) && !underWay) throw invalid({ start: "startsInPast" });
}

/** A plan change locks the event and then its hunters. Blocking or deleting a user does the reverse, so it must wait. */
export async function lockEventWithPlan(tx: Executor, groupId: string, eventId: string): Promise<EventRow> {
  await lockMembership(tx, groupId);
  return found(await eventRecords.lock(tx, groupId, eventId));
}

export async function readPlan({ db }: Context, actor: Actor, eventId: string): Promise<Plan> {
  return planOf(found(await eventRecords.find(db, actor.groupId, eventId)), await listOfEvent(db, eventId));
}

export function savePlan(
  { db, now }: Context,
  actor: Actor,
  eventId: string,
  { items, start, end }: NewPlan,
): Promise<Plan> {
  return db.transaction(async (tx) => {
    const event = await lockEventWithPlan(tx, actor.groupId, eventId);
    const before = await listOfEvent(tx, eventId);
    const hours = spanOf({ start: start ?? event.start, end: end ?? event.end });
    if (items.length > 0) checkHours(hours, before, now());
    return replacePlan(tx, actor, event, { before, items, hours }, now());
  });
}

/** Refuses, and so undoes the event's move, when a stand is taken at the new hours. The event must be locked. */
export async function movePlan(tx: Executor, actor: Actor, was: Hunt, event: Hunt, now: Date): Promise<void> {
  const before = await listOfEvent(tx, event.id);
  const [first] = before;
  if (!first) return;
  const hours = movedHours(first, was, event, actor.timeZone);
  if (sameSpan(hours, first)) return;
  // A hunt that is called off and set anew later may hold stands closed and members blocked since.
  const obstacle = await lockSeats(tx, actor.groupId, before);
  await replacePlan(tx, actor, event, { before, items: before.filter((seat) => !obstacle(seat)), hours }, now);
}

/** For an event that is locked and about to be deleted. */
export async function freePlan(tx: Executor, actor: Actor, event: Hunt, now: Date): Promise<void> {
  await withdrawNotices(tx, [event.id]);
  await replacePlan(tx, actor, event, { before: await listOfEvent(tx, event.id), items: [], hours: event }, now);
}
