import type { Executor } from "../../infrastructure/database";
import { eventRecords } from "../../infrastructure/repositories/event-repository";
import { cancelUpcoming, findReservation } from "../../infrastructure/repositories/reservation-repository";
import type { Actor, Context } from "../context";
import { found, Refusal } from "../refusal";
import { tell } from "./notice-service";

const NOTICE_FOR = { deleted: "standDeleted", unreservable: "standUnreservable", closed: "standClosed" } as const;

export function cancelReservation({ db, now }: Context, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { userId, eventId } = found(await findReservation(tx, actor.groupId, id));
    if (userId !== actor.id) throw new Refusal("notAllowed");
    // A concurrent plan change would insert the seat again.
    if (eventId) await eventRecords.lock(tx, actor.groupId, eventId);
    await cancelUpcoming(tx, "id", id, now());
  });
}

/** Tells the holders. The facility must be locked, so that no new reservation slips in behind. */
export async function cancelReservationsOfFacility(
  tx: Executor,
  actor: Actor,
  facility: { id: string; name: string },
  why: keyof typeof NOTICE_FOR,
  now: Date,
): Promise<void> {
  const notice = { groupId: actor.groupId, kind: NOTICE_FOR[why], targetId: facility.id, title: facility.name };
  for (const { userId, start } of await cancelUpcoming(tx, "facilityId", facility.id, now)) {
    if (userId !== actor.id) await tell(tx, [userId], { ...notice, at: start });
  }
}
