import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { isOver, overlap, spanOf } from "@waidkreis/contracts/rules/slots";
import { dayOf, daySpan, liesInPast } from "@waidkreis/contracts/rules/time";
import type { Plan, Reservation } from "@waidkreis/contracts/schemas/reservations";
import { randomUUID } from "node:crypto";
import type { Database } from "../database";
import { assertNoFieldErrors, HttpError } from "../http-error";
import { defineHandler, toList, type RouteHandler } from "../route-handler";

function listReservations(database: Database, predicate: (reservation: Reservation) => boolean): Reservation[] {
  return database.reservations.list(predicate).sort((left, right) => left.start.localeCompare(right.start));
}

/** Throws unless the stand is available. Reservations with the same `eventId` are about to be replaced. */
function buildReservation(
  database: Database,
  slot: Omit<Reservation, "status" | "facilityName" | "userName">,
): Reservation {
  const { name: stand, closed, reservable } = database.facilities.get(slot.facilityId);
  if (closed) throw new HttpError("standClosed", { stand });
  if (!reservable) throw new HttpError("standNotReservable", { stand });

  const conflict = database.reservations
    .list((other) => other.facilityId === slot.facilityId && overlap(other, slot))
    .find(({ eventId }) => eventId === null || eventId !== slot.eventId);
  if (conflict) throw new HttpError("reservationClash", { ...spanOf(conflict), name: conflict.userName, stand });

  return { ...slot, status: "active", facilityName: stand, userName: database.users.get(slot.userId).displayName };
}

function getPlan(database: Database, eventId: string): Plan {
  const reservations = listReservations(database, (reservation) => reservation.eventId === eventId);
  return { ...toList(reservations), ...spanOf(reservations[0] ?? database.events.get(eventId)) };
}

export const reservationHandlers: RouteHandler[] = [
  defineHandler(reservationRoutes.mine, ({ database, user, now }) =>
    toList(listReservations(database, (slot) => slot.userId === user.id && !isOver(slot, now))),
  ),

  defineHandler(reservationRoutes.ofGroup, ({ database, query, now }) => {
    const { timeZone } = database.getGroup();
    const day = daySpan(query.day ?? dayOf(now, timeZone), timeZone);
    return toList(listReservations(database, (slot) => (query.day ? overlap(slot, day) : !isOver(slot, day.start))));
  }),

  defineHandler(reservationRoutes.create, ({ database, user, body, now }) => {
    const existingReservation = database.reservations.find(body.id);
    if (existingReservation) return existingReservation;
    assertNoFieldErrors(liesInPast(body.start, now) ? { start: "startsInPast" } : {});
    const slot = { ...body, ...spanOf(body), id: body.id ?? randomUUID(), userId: user.id };
    return database.reservations.save(buildReservation(database, { ...slot, eventId: null, guestName: null }));
  }),

  defineHandler(reservationRoutes.cancel, ({ database, user, params }) => {
    const { userId } = database.reservations.get(params.id);
    if (userId !== user.id && user.role !== "admin") throw new HttpError("notAllowed");
    database.reservations.delete(params.id);
  }),

  defineHandler(huntRoutes.plan, ({ database, params }) => getPlan(database, params.id)),

  defineHandler(huntRoutes.savePlan, ({ database, params, body }) => {
    const event = database.events.get(params.id);
    const span = spanOf({ start: body.start ?? event.start, end: body.end ?? event.end });
    const reservations = body.items.map((assignment) =>
      buildReservation(database, { ...assignment, ...span, id: randomUUID(), eventId: event.id }),
    );
    database.reservations.deleteWhere(({ eventId }) => eventId === event.id);
    for (const reservation of reservations) database.reservations.save(reservation);
    return getPlan(database, event.id);
  }),
];
