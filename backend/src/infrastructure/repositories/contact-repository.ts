import type { ContactFields } from "@waidkreis/contracts/schemas/contacts";
import type { Executor } from "../database";
import { contacts } from "../schema/contacts";
import { splitIntoBatches } from "./batches";
import { groupRecords } from "./group-records";

export const contactRecords = groupRecords(contacts, contacts.name);

export async function insertContacts(db: Executor, groupId: string, items: ContactFields[]): Promise<void> {
  const rows = items.map((item) => ({ ...item, groupId }));
  for (const batch of splitIntoBatches(rows)) await db.insert(contacts).values(batch);
}
