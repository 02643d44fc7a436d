import { foldSpelling } from "@waidkreis/contracts/rules/search";

const WHOSE = "(private?|dienstl(ich)?|gesch(aftlich)?|buro|home|work|business|mobil|festnetz|primar[ey]|value)?";

/** German and English headings, in folded spelling and with nothing but their letters. */
const HEADINGS = {
  firstName: /^(vornamen?|rufname|firstname|givenname|forename)$/,
  lastName: /^(nachname|familienname|zuname|lastname|surname|familyname)$/,
  name: /^((vor|nach|und|name)*name|(voller|vollstandiger|anzeige|kontakt|full|display|contact)name)$/,
  contactPerson: /^(ansprech(partner(in)?|person)|kontaktperson|contactperson)$/,
  company: /^(firma|firmenname|organi[sz]ation|behorde|einrichtung|institution|company)$/,
  role: /^(rolle|funktion|aufgabe|kategorie|zustandigkeit|zustandigfur|position|role|function|category|jobtitle)$/,
  email: new RegExp(`^${WHOSE}e?mail(adresse|address|adr)?${WHOSE}$`),
  phone: new RegExp(
    `^${WHOSE}(tel|telefon|telephone|phone|fon|festnetz|handy|mobil(e|funk|telefon|ephone)?|cell(phone)?|ruf)(nummer|nr|number|no)?${WHOSE}$`,
  ),
  note: /^(notiz(en)?|bemerkung(en)?|anmerkung(en)?|hinweise?|kommentar|info|notes?|remarks?|comments?)$/,
};

export type Column = keyof typeof HEADINGS;

const COLUMNS = Object.keys(HEADINGS) as Column[];
const LONGEST_HEADING = 60;

export function columnOf(heading: string): Column | undefined {
  if (!heading || heading.length > LONGEST_HEADING) return undefined;
  const letters = foldSpelling(heading).replace(/\(.*\)|[^a-z]/g, "");
  return COLUMNS.find((column) => HEADINGS[column].test(letters));
}
