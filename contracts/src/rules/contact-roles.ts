import { foldSpelling } from "./search";

export const CONTACT_ROLES = ["dogHandler", "wolfOfficer", "swineFever", "trichinella"] as const;
export type ContactRole = (typeof CONTACT_ROLES)[number];

/** Each role's code and its usual German and English names, folded and without spaces or dashes. */
const NAMES: Record<ContactRole, RegExp> = {
  dogHandler: /^((tracking)?doghandlers?|nachsuche|(nachsuchen?|schweisshunde?)fuhrer(in)?)$/,
  wolfOfficer: /^(wolfofficers?|wolfsberater(in)?|wolfsbeauftragter?)$/,
  swineFever: /^(swinefever(contacts?)?|asp(ansprechpartner(in)?)?)$/,
  trichinella: /^(trichinella(samplingpoints?)?|trichinen(proben?)?(annahme(stelle)?)?)$/,
};

/** A role is free text. This finds the known one behind its code or its name: "Nachsuchenführer" is `dogHandler`. */
export function knownRole(role: string): ContactRole | undefined {
  const bare = foldSpelling(role).replace(/[^a-z\d]/g, "");
  return CONTACT_ROLES.find((code) => NAMES[code].test(bare));
}
