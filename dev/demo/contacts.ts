import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import type { Demo } from "./demo";

// The numbers come from the blocks that Germany keeps free for fiction, so a tap rings nobody.
const CONTACTS = [
  ["dogHandler", "Bernd Köhler", "0171 / 392 00-14", "", "Hannoverscher Schweißhund „Asko“. Tag und Nacht."],
  ["dogHandler", "Maren Müller-Thies", "+49 (0)171 3920027, 040 66969210", "nachsuche", "Auch Kontrollsuchen."],
  ["wolfOfficer", "Dr. Ute Lindhorst", "0171 3920033", "wolfsberatung", "Riss nicht berühren, Hunde fernhalten."],
  ["swineFever", "Veterinäramt, Rufbereitschaft", "040 66969300", "veterinaeramt", "Fundort markieren, nichts bergen."],
  ["trichinella", "Tierarztpraxis am Markt", "040 66969415", "", "Am Markt 4. Abgabe Mo und Do bis 10 Uhr."],
  ["Vorstand", "Heinrich Brandt", "0171 3920001", "heinrich.brandt", "Hegeringleiter"],
  ["Vorstand", "Anke Rabeler", "0171 3920002", "anke.rabeler", "Kasse und Wildmarken"],
  ["Kitzrettung", "Hauke Timm", "0171 3920058", "", "Drohne mit Wärmebild. Bitte zwei Tage vor der Mahd anrufen."],
] as const;

export async function seedContacts({ admin }: Demo): Promise<void> {
  for (const [role, name, phone, mailbox, note] of CONTACTS) {
    const email = mailbox && `${mailbox}@waidkreis.test`;
    await admin.call(contactRoutes.create, { body: { role, name, phone, email, note } });
  }
}
