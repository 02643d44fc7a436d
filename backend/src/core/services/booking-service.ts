import { accessRefusal } from "@waidkreis/contracts/rules/access";
import { spanOf } from "@waidkreis/contracts/rules/slots";
import type { Span } from "@waidkreis/contracts/rules/time";
import type { Executor } from "../../infrastructure/database";
import { lockHunters, lockStands } from "../../infrastructure/repositories/booking-repository";
import { insertReservations, listOnStandsDuring } from "../../infrastructure/repositories/reservation-repository";
import type { NewReservationRow } from "../../infrastructure/schema/reservations";
import { Refusal } from "../refusal";

/** Someone on a stand. */
type Seat = Pick<NewReservationRow, "id" | "facilityId" | "userId" | "eventId" | "guestName">;

/** Locks these stands and hunters. The function that it returns says why a seat cannot be taken at any hour. */
export async function lockSeats(tx: Executor, groupId: string, seats: Seat[]): Promise<(seat: Seat) => Refusal | null> {
  const stands = await lockStands(
    tx,
    groupId,
    seats.map((seat) => seat.facilityId),
  );
  const hunters = await lockHunters(
    tx,
    groupId,
    seats.map((seat) => seat.userId),
  );
  return ({ facilityId, userId }) => {
    const stand = stands.find(({ id }) => id === facilityId);
    const hunter = hunters.find(({ id }) => id === userId);
    if (!stand || !hunter) return new Refusal("notFound");
    if (!stand.reservable) return new Refusal("standNotReservable", { stand: stand.name, facilityId });
    if (stand.closed) return new Refusal("standClosed", { stand: stand.name, facilityId });
    return accessRefusal("member", hunter) && new Refusal("hunterNotActive", { name: hunter.displayName, facilityId });
  };
}

/** Stores a reservation for each seat, or refuses them all and names the first obstacle. */
export async function book(tx: Executor, groupId: string, seats: Seat[], hours: Span): Promise<void> {
  if (seats.length === 0) return;
  const obstacle = seats.map(await lockSeats(tx, groupId, seats)).find(Boolean);
  if (obstacle) throw obstacle;
  const span = spanOf(hours);
  const [clash] = await listOnStandsDuring(
    tx,
    seats.map((seat) => seat.facilityId),
    span,
  );
  if (clash) {
    const { facilityId, facilityName: stand, guestName, userName } = clash;
    throw new Refusal("reservationClash", { ...spanOf(clash), name: guestName ?? userName, stand, facilityId });
  }
  await insertReservations(
    tx,
    seats.map((seat) => ({ ...seat, ...span, groupId })),
  );
}
