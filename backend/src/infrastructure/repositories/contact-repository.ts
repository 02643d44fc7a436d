import type { ContactFields } from "@waidkreis/contracts/schemas/contacts";
import type { Executor } from "../database";
import { contacts } from "../schema/contacts";
import { groupRecords } from "./group-records";

export const contactRecords = groupRecords(contacts, contacts.name);

export async function insertContacts(db: Executor, groupId: string, items: ContactFields[]): Promise<void> {
  if (items.length > 0) await db.insert(contacts).values(items.map((item) => ({ ...item, groupId })));
}
