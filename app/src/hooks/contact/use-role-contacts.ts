import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { knownRole, type ContactRole } from "@waidkreis/contracts/rules/contact-roles";
import type { Contact } from "@waidkreis/contracts/schemas/contacts";
import { useList } from "../data/use-read";

export function useRoleContacts(role: ContactRole): Contact[] {
  return useList(contactRoutes.list).data?.filter((contact) => knownRole(contact.role) === role) ?? [];
}
