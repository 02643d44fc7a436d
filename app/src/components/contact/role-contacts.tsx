import type { ContactRole } from "@waidkreis/contracts/rules/contact-roles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRoleContacts } from "../../hooks/contact/use-role-contacts";
import { ContactCard } from "./contact-card";

export function RoleContacts({ role }: { role: ContactRole }): ReactNode {
  const { t } = useTranslation();
  return useRoleContacts(role).map((contact) => (
    <ContactCard key={contact.id} contact={contact} caption={t(`contacts.roles.${role}`)} />
  ));
}
