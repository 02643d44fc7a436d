import type { Executor } from "../../infrastructure/database";
import { cancelUpcoming, findReservation } from "../../infrastructure/repositories/reservation-repository";
import type { Actor, Context } from "../context";
import { found, Refusal } from "../refusal";
import { tell } from "./notice-service";

const NOTICE_FOR = { deleted: "standDeleted", unreservable: "standUnreservable", closed: "standClosed" } as const;

export async function cancelReservation({ db, now }: Context, actor: Actor, id: string): Promise<void> {
  if (found(await findReservation(db, actor.groupId, id)).userId !== actor.id) throw new Refusal("notAllowed");
  await cancelUpcoming(db, "id", id, now());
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

/** The stands of their guests are freed too. */
export async function cancelReservationsOfUser(tx: Executor, userId: string, now: Date): Promise<void> {
  await cancelUpcoming(tx, "userId", userId, now);
}
