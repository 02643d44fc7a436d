import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { importRoutes } from "@waidkreis/contracts/routes/imports";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { wavyRing } from "@waidkreis/dev/files/map-files";
import { workbookFile } from "@waidkreis/dev/files/workbook";
import { describe, expect, test } from "vitest";
import { testServer } from "./support/test-server";

const server = await testServer();
const { admin } = await server.foundGroup();

const upload = (bytes) => ({ file: { name: "liste", bytes } });
const contacts = (bytes, person = admin) => person.call(importRoutes.previewContacts, upload(bytes));
const members = (bytes, person = admin) => person.call(importRoutes.previewMembers, upload(bytes));
const findings = ({ problems }) => problems.map(({ row, name, code }) => `${row ?? name}: ${code}`);

const HEADINGS = "Funktion;Name;Telefon;E-Mail";
const ROW = "Nachsuchenführer;Jürgen Groß;01712345678;gross@waidkreis.test";
const CLEAN = `${HEADINGS}\n${ROW}\n`;

describe("contacts", () => {
  test.each(
    Object.entries({
      semicolons: CLEAN,
      commas: CLEAN.replaceAll(";", ","),
      tabs: CLEAN.replaceAll(";", "\t"),
      "Excel's byte-order mark and line ends": `\ufeff${CLEAN.replaceAll("\n", "\r\n")}`,
      "a line that names the separator": `sep=;\n${CLEAN}`,
      "every cell in quotation marks": CLEAN.replace(/[^;\n]+/g, '"$&"'),
      "spaces around the cells": CLEAN.replaceAll(";", "\u00a0; "),
      "a title with commas, and empty rows": `Name, Ort, Stand 2027\n;;;\n\n${HEADINGS}\n;;;\n${ROW}\n;;;\n`,
      "a title that starts like a picture file": `BMEL-Kontakte\n${CLEAN}`,
      "a total below it": `${CLEAN};Summe: 1;;`,
      "a rule and a date below it": `${CLEAN};=====;;\n;Stand: 01.04.2026;;`,
      "headings repeated for printing": `${CLEAN}${HEADINGS}\n`,
      "a number protected by a formula": CLEAN.replace("01712345678", '="01712345678"'),
      "an address copied from a mail program": CLEAN.replace("gross@waidkreis.test", "J. Groß <gross@waidkreis.test>"),
      "first name apart, other order and case, and extra columns":
        "Nr.;E-MAIL-ADRESSE;NAME;vorname;Tel.-Nr.;PLZ;Rolle\n1;gross@waidkreis.test;Groß;Jürgen;01712345678;01067;Nachsuche",
      "English headings":
        "First Name,Last Name,Role,Phone number,Email\nJürgen,Groß,Dog handler,01712345678,gross@waidkreis.test",
      "a workbook with a cover sheet, a title and an empty first column": workbookFile({
        Deckblatt: [["Hegering Eichengrund"]],
        Liste: [["Kontakte"], [], [null, ...HEADINGS.split(";")], [], [null, ...ROW.split(";")]],
      }),
    }),
  )("a list with %s gives the same contact", async (_, file) => {
    const contact = { role: "dogHandler", name: "Jürgen Groß", phone: "01712345678", email: "gross@waidkreis.test" };
    expect(await contacts(file)).toEqual({ items: [{ ...contact, note: "", known: false }], problems: [] });
  });

  test("a bad row is named by the number that a spreadsheet shows, and the rest import", async () => {
    const bad = [";;0171 1111;", ";B;privat;", ";C;;c(at)web", ";D;4,91712E+11;", ";E;e;0171;e@web.de", ROW];
    const found = await contacts(
      `Titel\n\n${HEADINGS}\n"zwei\nZeilen";A;;\n${ROW}\n\n${bad.join("\n")}\n;${"x".repeat(201)}`,
    );
    expect(found.items.map(({ name }) => name)).toEqual(["A", "Jürgen Groß"]);
    expect(findings(found).join(", ")).toBe(
      "7: noName, 8: badPhone, 9: badEmail, 10: phoneRounded, 11: extraCells, 12: repeated, 13: tooLong",
    );
    expect(found.problems[2].message).toBe('Row 9: "c(at)web" is not an e-mail address.');
  });

  test("a phone number that Excel stored as a number gets its 0 or + back, and the preview says so", async () => {
    const rows = [["Name", "Handy"], ["A", 1712345678], [], ["B", 491712345678], ["Polizei", 110]];
    const found = await contacts(workbookFile({ Tabelle1: rows }));
    expect(found.items.map(({ phone }) => phone)).toEqual(["01712345678", "+491712345678", "110"]);
    expect(findings(found)).toEqual(["2: phoneCompleted", "4: phoneCompleted"]);
  });

  test("a second number and a person's company go to the note, and a company alone is the name", async () => {
    const file =
      "Firma;Ansprechpartner;Telefon;Mobil;Bemerkung\nLandkreis;Dr. Voß;05841 120;0171 5555;werktags\nVeterinäramt;;-;0171 6666;";
    expect((await contacts(file)).items).toMatchObject([
      { name: "Dr. Voß", phone: "05841 120", note: "Landkreis\nMobil: 0171 5555\nwerktags" },
      { name: "Veterinäramt", phone: "0171 6666", note: "" },
    ]);
  });

  test("two numbers in one cell stay two, a name comes on one line, and a note keeps its lines and emoji", async () => {
    const { items } = await contacts('Name;Tel;Notiz\n"Käthe\nVoß";"05841 120\n0171 5555";"Tierärztin 👩‍⚕️\nwerktags"');
    expect(items).toMatchObject([
      { name: "Käthe Voß", phone: "05841 120", note: "Tel: 0171 5555\nTierärztin 👩‍⚕️\nwerktags" },
    ]);
  });

  test("a contact that was typed in is no double, but the same person in another role is new", async () => {
    const { admin } = await server.foundGroup();
    const body = { role: "dogHandler", name: "Juergen Gross", phone: "+49 171 234 56 78" };
    await admin.call(contactRoutes.create, { body });
    const found = await contacts(`${CLEAN}${ROW.replace("Nachsuchenführer", "Wolfsberater")}`, admin);
    expect(found.items.map(({ known }) => known)).toEqual([true, false]);
    expect(await admin.call(importRoutes.saveContacts, { body: found })).toEqual({ added: 1, skipped: 1 });
  });

  test("5,000 rows with long notes are saved at once, and a second import adds none", async () => {
    const { admin } = await server.foundGroup();
    const rows = Array.from({ length: LIMITS.importRows }, (_, index) => `Jäger ${index};${"Notiz ".repeat(40)}`);
    const body = await contacts(`Name;Notiz\n${rows.join("\n")}`, admin);
    expect(JSON.stringify(body).length).toBeGreaterThan(LIMITS.jsonBytes);
    expect(await admin.call(importRoutes.saveContacts, { body })).toEqual({ added: 5000, skipped: 0 });
    expect(await admin.call(importRoutes.saveContacts, { body })).toEqual({ added: 0, skipped: 5000 });
  });
});

describe("members", () => {
  test("each listed person is mailed once, also when the list is imported twice", async () => {
    const { admin, group } = await server.foundGroup();
    const rows = [
      "Vogt;Käthe;Vogt@Waidkreis.test",
      "Vogt;Karl;vogt@waidkreis.test",
      "Alt;Otto;",
      `Brandt;H.;${admin.email}`,
    ];
    const file = `Nachname;Vorname;E-Mail privat\n${rows.join("\n")}`;
    const found = await members(file, admin);
    expect(found.items).toEqual([
      { name: "Käthe Vogt", email: "vogt@waidkreis.test", known: false },
      { name: "H. Brandt", email: admin.email, known: true },
    ]);
    expect(findings(found)).toEqual(["3: repeated", "4: noEmail"]);

    await admin.call(memberRoutes.invite, { body: found });
    const again = await members(file, admin);
    expect(again.items.map(({ known }) => known)).toEqual([true, true]);
    await admin.call(memberRoutes.invite, { body: again });
    await server.jobsDone();
    const mails = server.mailbox.mails.filter(({ to }) => to === "vogt@waidkreis.test");
    expect(mails).toMatchObject([{ text: expect.stringContaining(group.inviteCode) }]);
  });

  test("a further sheet of addresses is named and not invited", async () => {
    const sheet = (address) => [["E-Mail"], [address]];
    const found = await members(
      workbookFile({ Aktiv: sheet("a@waidkreis.test"), Ausgetreten: sheet("b@waidkreis.test") }),
    );
    expect(found.items).toEqual([{ name: "", email: "a@waidkreis.test", known: false }]);
    expect(findings(found)).toEqual(["Ausgetreten: sheetSkipped"]);
  });
});

test("the checklist ticks off each step as this group takes it", async () => {
  const { admin } = await server.foundGroup();
  const done = async () =>
    Object.entries(await admin.call(importRoutes.checklist)).flatMap(([step, isDone]) => (isDone ? [step] : []));
  const polygon = wavyRing(8).map(([lng, lat]) => ({ lat, lng }));
  expect(await done()).toEqual([]);
  await admin.call(importRoutes.saveMap, { body: { territories: [{ name: "Heide", polygon }] } });
  expect(await done()).toEqual(["territory"]);
  await admin.call(memberRoutes.invite, { body: { items: [{ email: "neu@waidkreis.test" }] } });
  expect(await done()).toEqual(["territory", "members"]);
  await admin.call(importRoutes.saveMap, { body: { facilities: [{ type: "hide", name: "1", lat: 53, lng: 11 }] } });
  const target = { season: "2026/27", species: "roeDeer", ageClass: "buck", target: 4 };
  await admin.call(harvestRoutes.setTarget, { body: target });
  expect(await done()).toEqual(["territory", "stands", "targets", "members"]);
});
