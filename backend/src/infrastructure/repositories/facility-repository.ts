import { isStand } from "@waidkreis/contracts/rules/stand-condition";
import { iso, type Moment } from "@waidkreis/contracts/rules/time";
import type { NewFacility } from "@waidkreis/contracts/schemas/facilities";
import type { Executor } from "../database";
import { facilities, type FacilityRow } from "../schema/map";
import { splitIntoBatches } from "./batches";
import { groupRecords } from "./group-records";

export const facilityRecords = groupRecords(facilities, facilities.name);

export async function insertFacilities(
  db: Executor,
  groupId: string,
  items: NewFacility[],
  now: Moment,
): Promise<FacilityRow[]> {
  const createdAt = iso(now);
  const rows = items.map((item) => ({ ...item, reservable: item.reservable ?? isStand(item), groupId, createdAt }));
  const inserted: FacilityRow[] = [];
  for (const batch of splitIntoBatches(rows)) inserted.push(...(await db.insert(facilities).values(batch).returning()));
  return inserted;
}
