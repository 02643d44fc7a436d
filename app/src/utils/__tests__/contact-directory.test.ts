import { i18n } from "../../i18n";
import { directoryOf } from "../contact-directory";

const contacts = [
  ["Zander", ""],
  ["Otte", "Vorstand"],
  ["Öhler", "vorstand"],
  ["Lindhorst", "wolfOfficer"],
  ["Müller", "dogHandler", "0171 / 392 00-14"],
  ["Köhler", "Schweißhundeführer"],
  ["Timm", "Bläser"],
].map(([name, role, phone = ""]) => ({ name, role, phone, email: "", note: "" }));

const linesOf = (search) =>
  directoryOf(contacts, search, i18n.getFixedT("de"))
    .map(({ heading, name }) => (heading ? `[${heading.label}] ${name}` : name))
    .join(" ");

test("known roles come first, then the others by name, and spellings of one role share a heading", () => {
  expect(linesOf("")).toBe(
    "[Nachsuchenführer] Köhler Müller [Wolfsberater] Lindhorst [Bläser] Timm [vorstand] Öhler Otte [Weitere Kontakte] Zander",
  );
});

test.each(["mueller", "MULLER", "nachsuche mül", "3920014"])("%s finds Müller", (search) => {
  expect(linesOf(search)).toBe("[Nachsuchenführer] Müller");
});
