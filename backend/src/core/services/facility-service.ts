import type { Facility, FacilityChanges, NewFacility } from "@waidkreis/contracts/schemas/facilities";
import { only } from "../../infrastructure/database";
import { facilityRecords, insertFacilities } from "../../infrastructure/repositories/facility-repository";
import type { Actor, Context } from "../context";
import { found } from "../refusal";
import { createOnce } from "./create-once";

export function createFacility(context: Context, actor: Actor, fields: NewFacility): Promise<Facility> {
  return createOnce(context, actor, {
    kind: "facility",
    id: fields.id,
    find: (tx, id) => facilityRecords.find(tx, actor.groupId, id),
    async create(tx, id) {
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
  return context.db.transaction(async (tx) => found(await facilityRecords.update(tx, actor.groupId, id, changes)));
}

export function removeFacility(context: Context, actor: Actor, id: string): Promise<void> {
  return context.db.transaction(async (tx) => {
    found(await facilityRecords.remove(tx, actor.groupId, id));
  });
}
