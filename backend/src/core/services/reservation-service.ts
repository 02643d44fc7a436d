import { spanOf } from "@waidkreis/contracts/rules/slots";
import { dayOf, daySpan, liesInPast } from "@waidkreis/contracts/rules/time";
import type { NewReservation, Reservation } from "@waidkreis/contracts/schemas/reservations";
import { randomUUID } from "node:crypto";
import type { Executor } from "../../infrastructure/database";
import { reserveIfFree } from "../../infrastructure/repositories/booking-repository";
import {
  findReservation,
  listOfGroupDuring,
  listOfGroupFrom,
} from "../../infrastructure/repositories/reservation-repository";
import type { Actor, Context } from "../context";
import { found, invalid } from "../refusal";
import { book } from "./booking-service";
import { createOnce } from "./create-once";

const kind = "reservation";

/** A free stand takes one statement. Only a repeat or a refusal needs the transaction that tells them apart. */
export async function reserve(context: Context, actor: Actor, fields: NewReservation): Promise<Reservation> {
  const { groupId, displayName: userName } = actor;
  const seat = { id: fields.id ?? randomUUID(), facilityId: fields.facilityId, userId: actor.id, ...spanOf(fields) };
  const tooLate = liesInPast(seat.start, context.now());
  const stand = !tooLate && (await reserveIfFree(context.db, { ...seat, groupId, kind }));
  if (stand) return { ...seat, ...stand, userName, status: "active", eventId: null, guestName: null };

  const find = (tx: Executor): Promise<Reservation | undefined> => findReservation(tx, groupId, seat.id);
  return createOnce(context, actor, {
    kind,
    id: seat.id,
    find,
    async create(tx) {
      if (tooLate) throw invalid({ start: "startsInPast" });
      await book(tx, groupId, [seat], seat);
      return found(await find(tx));
    },
  });
}

export function listGroupReservations(
  { db, now }: Context,
  { groupId, timeZone }: Actor,
  day?: string,
): Promise<Reservation[]> {
  if (day) return listOfGroupDuring(db, groupId, daySpan(day, timeZone));
  return listOfGroupFrom(db, groupId, daySpan(dayOf(now(), timeZone), timeZone).start);
}
