import type { Defect, SafetyCheck } from "@waidkreis/contracts/schemas/facilities";
import { and, desc, eq, max, sql } from "drizzle-orm";
import { prepared, type Executor } from "../database";
import { users } from "../schema/accounts";
import { defects, facilities, safetyChecks } from "../schema/map";
import { groupRecords } from "./group-records";

export const defectRecords = groupRecords(defects);
export const checkRecords = groupRecords(safetyChecks);

const defectsOfGroup = prepared((db) =>
  db
    .select({
      id: defects.id,
      facilityId: defects.facilityId,
      description: defects.description,
      photoKeys: defects.photoKeys,
      userId: defects.userId,
      authorName: users.displayName,
      createdAt: defects.createdAt,
    })
    .from(defects)
    .leftJoin(users, eq(users.id, defects.userId))
    .where(eq(defects.groupId, sql.placeholder("groupId")))
    .orderBy(desc(defects.createdAt), defects.id)
    .prepare("defects_of_group"),
);

const checksOfFacility = prepared((db) =>
  db
    .select({
      id: safetyChecks.id,
      facilityId: safetyChecks.facilityId,
      checkedOn: safetyChecks.checkedOn,
      note: safetyChecks.note,
      authorName: users.displayName,
      createdAt: safetyChecks.createdAt,
    })
    .from(safetyChecks)
    .leftJoin(users, eq(users.id, safetyChecks.userId))
    .where(
      and(
        eq(safetyChecks.groupId, sql.placeholder("groupId")),
        eq(safetyChecks.facilityId, sql.placeholder("facilityId")),
      ),
    )
    .orderBy(desc(safetyChecks.checkedOn), desc(safetyChecks.createdAt))
    .prepare("checks_of_facility"),
);

export function listDefects(db: Executor, groupId: string): Promise<Defect[]> {
  return defectsOfGroup(db).execute({ groupId });
}

export function listChecks(db: Executor, groupId: string, facilityId: string): Promise<SafetyCheck[]> {
  return checksOfFacility(db).execute({ groupId, facilityId });
}

/** Copies the day of the latest check to the facility, where the map reads it. */
export async function refreshCheckedOn(tx: Executor, facilityId: string): Promise<void> {
  const latest = tx
    .select({ day: max(safetyChecks.checkedOn) })
    .from(safetyChecks)
    .where(eq(safetyChecks.facilityId, facilityId));
  await tx
    .update(facilities)
    .set({ checkedOn: sql`${latest}` })
    .where(eq(facilities.id, facilityId));
}

export async function deleteDefectsOf(tx: Executor, facilityId: string): Promise<string[]> {
  const deleted = await tx.delete(defects).where(eq(defects.facilityId, facilityId)).returning({ id: defects.id });
  return deleted.map(({ id }) => id);
}
