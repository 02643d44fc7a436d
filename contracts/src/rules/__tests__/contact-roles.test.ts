import { expect, test } from "vitest";
import { CONTACT_ROLES, knownRole } from "../contact-roles";

test("each code is its own role", () => {
  expect(CONTACT_ROLES.map(knownRole)).toEqual(CONTACT_ROLES);
});

test.each([
  [["Nachsuchenführer", "Wolfsberater", "ASP-Ansprechpartner", "Trichinenproben-Annahmestelle"]],
  [["Schweißhundefuehrerin", "WOLFSBEAUFTRAGTE", "asp", "Trichinen Annahme"]],
  [["Tracking-dog handler", "Wolf officer", "Swine-fever contact", "Trichinella sampling point"]],
])("%j name the four known roles", (names) => {
  expect(names.map(knownRole)).toEqual(CONTACT_ROLES);
});

test.each(["", "Vorstand", "Kaspar", "Hundeobmann"])("%j is no known role", (role) => {
  expect(knownRole(role)).toBeUndefined();
});
