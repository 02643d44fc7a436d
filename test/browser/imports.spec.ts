import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { workbookFile } from "@waidkreis/dev/files/workbook";
import { chooseImportFile, DISTRICT_GPX } from "../support/import-files";
import { button, expect, field, openTab, shown, test } from "./fixtures";
import { beginYearling, choose, submit } from "./roe-yearlings";

test("a new admin founds a group, imports a map and a member list and sets a target, and a member reports", async ({
  server,
  visit,
}) => {
  test.slow();
  const [admin, member] = [await server.signIn(), await server.signIn()];
  const page = await visit(admin, "/found-group");
  await field(page, "Dein Name").fill("Heinrich Brandt");
  await field(page, "Name der Gruppe").fill("Revier Mühlengrund");
  await button(page, "Gruppe gründen").click();
  const checklist = page.getByRole("group", { name: "Erste Schritte" });
  await expect(button(checklist, "Revier zeichnen")).toBeVisible();

  await button(checklist, "Aus Datei").click();
  await chooseImportFile(page, "Revier.gpx", DISTRICT_GPX);
  await expect(shown(page, "keine geschlossene Grenze")).toBeVisible();
  await button(page, /Punkte ohne Art/).click();
  await choose(page, "Wildkamera");
  await page.getByRole("checkbox", { name: "Wietzendorfer Moor" }).click();
  await button(page, "5 Einträge übernehmen").click();
  await expect(checklist).toContainText("2 von 4 erledigt");
  expect((await admin.call(territoryRoutes.list)).items).toMatchObject([{ name: "Mühlengrund" }]);
  const { items: facilities } = await admin.call(facilityRoutes.list);
  expect(facilities.map(({ type }) => type).sort()).toEqual(["bait", "camera", "hide", "other"]);

  await button(checklist, "Soll eintragen").click();
  const target = page.getByRole("row", { name: /^Jährling/ }).getByRole("textbox");
  await target.fill("6");
  await target.blur();
  await expect(shown(page, "noch 6 frei").first()).toBeVisible();
  await button(page, "Zurück").click();
  await expect(checklist).toContainText("3 von 4 erledigt");

  await button(checklist, "Aus Datei").click();
  const rows = [
    ["Mitglieder 2027"],
    [],
    ["Name", "Vorname", "E-Mail"],
    ["Voß", "Käthe", member.email],
    ["Alt", "Otto"],
  ];
  await chooseImportFile(page, "Mitglieder.xlsx", workbookFile({ Tabelle1: rows }));
  await expect(shown(page, "Zeile 5 · Otto Alt")).toBeVisible();
  const invitation = await server.mailbox.after(member.email, () => button(page, "Eine Einladung senden").click());
  await expect(button(page, "Neuer Beitrag").first()).toBeVisible();
  await expect(checklist).toBeHidden();

  const phone = await visit(member, /http\S+/.exec(invitation.text)[0]);
  await field(phone, "Dein Name").fill("Käthe Voß");
  await button(phone, "Gruppe beitreten").click();
  await expect(shown(phone, "Wartet auf Freischaltung")).toBeVisible();
  await openTab(page, "Mehr");
  await button(page, /^Mitglieder/)
    .first()
    .click();
  await button(page.getByRole("group", { name: "Käthe Voß" }), "Freischalten").click();

  await beginYearling(phone);
  await expect(shown(phone, "0 von 6, noch 6 frei")).toBeVisible();
  await submit(phone);
  await expect
    .poll(async () => (await admin.call(harvestRoutes.overview)).items)
    .toMatchObject([{ species: "roeDeer", ageClass: "yearling", target: 6, shot: 1 }]);
});

test("a contact list in the wrong encoding is explained, and the right one imports only once", async ({
  server,
  visit,
}) => {
  const { admin } = await server.foundGroup();
  const list = "Name;Funktion;Telefon\nJürgen Groß;Nachsuchenführer;0171 3920011";
  const page = await visit(admin, "/more/imports/contacts");
  await chooseImportFile(page, "Alt.csv", Buffer.from(list, "latin1"));
  await expect(page.getByRole("alert")).toContainText("CSV UTF-8");
  await chooseImportFile(page, "Neu.csv", list);
  await button(page, "Einen Kontakt übernehmen").click();
  await expect(shown(page, "Ein Kontakt übernommen.")).toBeVisible();

  await page.goto("/more/imports/contacts");
  await chooseImportFile(page, "Neu.csv", list);
  await expect(shown(page, "Diese Datei enthält nichts Neues.")).toBeVisible();
  expect((await admin.call(contactRoutes.list)).items).toMatchObject([{ name: "Jürgen Groß", role: "dogHandler" }]);
});
