import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { knownRole, type ContactRole } from "@waidkreis/contracts/rules/contact-roles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useList } from "../../hooks/data/use-read";
import { ContactCard } from "./contact-card";

export function RoleContacts({ role }: { role: ContactRole }): ReactNode {
  const { t } = useTranslation();
  const { data: contacts = [] } = useList(contactRoutes.list);
  return contacts
    .filter((contact) => knownRole(contact.role) === role)
    .map((contact) => <ContactCard key={contact.id} contact={contact} caption={t(`contacts.roles.${role}`)} />);
}
