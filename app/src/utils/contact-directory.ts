import { CONTACT_ROLES, knownRole, type ContactRole } from "@waidkreis/contracts/rules/contact-roles";
import { phoneNumbersIn } from "@waidkreis/contracts/rules/phone";
import { foldSpelling, matchesSearch } from "@waidkreis/contracts/rules/search";
import type { Contact } from "@waidkreis/contracts/schemas/contacts";
import type { TFunction } from "i18next";
import type { IconName } from "../constants/icons";

const ROLE_ICONS: Record<ContactRole, IconName> = {
  dogHandler: "dog-side",
  wolfOfficer: "paw",
  swineFever: "virus-outline",
  trichinella: "microscope",
};

interface RoleLook {
  label: string;
  icon: IconName;
}

/** The first contact of each role carries the role's heading. */
type DirectoryEntry = Contact & { heading?: RoleLook };

export function roleLook(role: string, t: TFunction): RoleLook {
  const known = knownRole(role);
  return known
    ? { label: t(`contacts.roles.${known}`), icon: ROLE_ICONS[known] }
    : { label: role || t("contacts.noRole"), icon: "account-outline" };
}

/** Sorts the known roles first, then the others by name, then no role. Two spellings of one role are the same. */
function roleKey({ role }: Contact): string {
  const known = knownRole(role);
  if (known) return `0${CONTACT_ROLES.indexOf(known)}`;
  return role ? `1${foldSpelling(role)}` : "2";
}

export function directoryOf(contacts: Contact[], search: string, t: TFunction): DirectoryEntry[] {
  const { compare } = new Intl.Collator("de");
  return contacts
    .filter(({ name, role, phone, email, note }) => {
      const dialled = phoneNumbersIn(phone).map(({ digits }) => digits);
      return matchesSearch(search, name, roleLook(role, t).label, phone, email, note, ...dialled);
    })
    .map((contact) => ({ contact, key: roleKey(contact) }))
    .sort((a, b) => compare(a.key, b.key) || compare(a.contact.name, b.contact.name))
    .map(({ contact, key }, index, sorted) =>
      key === sorted[index - 1]?.key ? contact : { ...contact, heading: roleLook(contact.role, t) },
    );
}
