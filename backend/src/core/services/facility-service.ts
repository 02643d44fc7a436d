import type { Facility, FacilityChanges, NewFacility } from "@waidkreis/contracts/schemas/facilities";
import { only } from "../../infrastructure/database";
import { deleteDefectsOf } from "../../infrastructure/repositories/condition-repository";
import { facilityRecords, insertFacilities } from "../../infrastructure/repositories/facility-repository";
import type { Actor, Context } from "../context";
import { found } from "../refusal";
import { attachFiles, releaseFiles } from "./attachment-service";
import { cancelReservationsOfFacility } from "./cancellation-service";
import { createOnce } from "./create-once";
import { withdrawNotices } from "./notice-service";

export function createFacility(context: Context, actor: Actor, fields: NewFacility): Promise<Facility> {
  return createOnce(context, actor, {
    kind: "facility",
    id: fields.id,
    find: (tx, id) => facilityRecords.find(tx, actor.groupId, id),
    async create(tx, id) {
      await attachFiles(tx, actor, { kind: "facility", id }, fields.photoKeys);
      return only(await insertFacilities(tx, actor.groupId, [{ ...fields, id }], context.now()));
    },
  });
}

export function changeFacility(
  context: Context,
  actor: Actor,
  id: string,
  changes: FacilityChanges,
): Promise<Facility> {
  const values = changes.closed === false ? { ...changes, closedReason: "" } : changes;
  return context.db.transaction(async (tx) => {
    const facility = found(await facilityRecords.update(tx, actor.groupId, id, values));
    if (changes.photoKeys) await attachFiles(tx, actor, { kind: "facility", id }, changes.photoKeys);
    if (facility.closed || !facility.reservable) {
      await cancelReservationsOfFacility(
        tx,
        actor,
        facility,
        facility.closed ? "closed" : "unreservable",
        context.now(),
      );
    }
    return facility;
  });
}

export function removeFacility(context: Context, actor: Actor, id: string): Promise<void> {
  return context.db.transaction(async (tx) => {
    const facility = found(await facilityRecords.lock(tx, actor.groupId, id));
    await cancelReservationsOfFacility(tx, actor, facility, "deleted", context.now());
    await releaseFiles(tx, [id, ...(await deleteDefectsOf(tx, id))]);
    await withdrawNotices(tx, [id], "defectReported");
    await facilityRecords.remove(tx, actor.groupId, id);
  });
}
