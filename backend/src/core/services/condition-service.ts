import { dayOf, iso } from "@waidkreis/contracts/rules/time";
import type { Defect, NewDefect, NewSafetyCheck, SafetyCheck } from "@waidkreis/contracts/schemas/facilities";
import {
  checkRecords,
  defectRecords,
  listChecks,
  listDefects,
  refreshCheckedOn,
} from "../../infrastructure/repositories/condition-repository";
import { facilityRecords } from "../../infrastructure/repositories/facility-repository";
import { listAdminIds } from "../../infrastructure/repositories/user-repository";
import type { Actor, Context } from "../context";
import { found, invalid, Refusal } from "../refusal";
import { attachFiles, releaseFiles } from "./attachment-service";
import { createOnce } from "./create-once";
import { tell } from "./notice-service";

export function reportDefect(context: Context, actor: Actor, fields: NewDefect): Promise<Defect> {
  const { groupId } = actor;
  return createOnce(context, actor, {
    kind: "defect",
    id: fields.id,
    find: async (tx, id) => (await listDefects(tx, groupId)).find((defect) => defect.id === id),
    async create(tx, id) {
      const facility = found(await facilityRecords.lock(tx, groupId, fields.facilityId));
      const defect = { ...fields, id, userId: actor.id, createdAt: iso(context.now()) };
      await defectRecords.insert(tx, { ...defect, groupId });
      await attachFiles(tx, actor, { kind: "defect", id }, fields.photoKeys);
      const admins = (await listAdminIds(tx, groupId)).filter((adminId) => adminId !== actor.id);
      await tell(tx, admins, { groupId, kind: "defectReported", targetId: facility.id, title: facility.name });
      return { ...defect, authorName: actor.displayName };
    },
  });
}

/** An admin clears a defect once it is mended; its author may withdraw it. */
export function clearDefect({ db }: Context, actor: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { userId } = found(await defectRecords.remove(tx, actor.groupId, id));
    if (actor.role !== "admin" && userId !== actor.id) throw new Refusal("notAllowed");
    await releaseFiles(tx, [id]);
  });
}

export function recordCheck(context: Context, actor: Actor, fields: NewSafetyCheck): Promise<SafetyCheck> {
  const { groupId } = actor;
  return createOnce(context, actor, {
    kind: "safetyCheck",
    id: fields.id,
    find: async (tx, id) => (await listChecks(tx, groupId, fields.facilityId)).find((check) => check.id === id),
    async create(tx, id) {
      found(await facilityRecords.lock(tx, groupId, fields.facilityId));
      if (fields.checkedOn > dayOf(context.now(), actor.timeZone)) throw invalid({ checkedOn: "checkInFuture" });
      const check = { ...fields, id, createdAt: iso(context.now()) };
      await checkRecords.insert(tx, { ...check, groupId, userId: actor.id });
      await refreshCheckedOn(tx, fields.facilityId);
      return { ...check, authorName: actor.displayName };
    },
  });
}

export function removeCheck({ db }: Context, { groupId }: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { facilityId } = found(await checkRecords.find(tx, groupId, id));
    await facilityRecords.lock(tx, groupId, facilityId);
    await checkRecords.remove(tx, groupId, id);
    await refreshCheckedOn(tx, facilityId);
  });
}
