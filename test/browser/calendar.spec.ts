import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { dayOf, shiftDay } from "@waidkreis/contracts/rules/time";
import { readFile } from "node:fs/promises";
import { answer, button, expect, field, INSTALLED, installed, openTab, shown, test } from "./fixtures";

const choice = (page, name) => page.getByRole("radio", { name, exact: typeof name === "string" });
const meeting = { title: "Versammlung", start: "2099-03-14T19:00:00+01:00", end: "2099-03-14T22:00:00+01:00" };

test("an admin abroad plans, exports, changes and deletes an event in the group's time", async ({ server, visit }) => {
  const { admin } = await server.foundGroup();
  const page = await visit(admin, "/calendar", { timezoneId: "America/Vancouver" });
  await button(page, "Neuer Termin").click();
  await choice(page, "Jägerball").click();
  await field(page, "Datum").fill("4.7.2099");
  await field(page, "Beginn").fill("19.30");
  await field(page, "Ende").fill("2");
  await expect(shown(page, "Am nächsten Tag")).toBeVisible();
  await button(page, "Speichern").click();
  await button(page, /Jägerball.*4\. Juli 2099 · 19:30–02:00/).click();

  const download = page.waitForEvent("download");
  await button(page, "In meinen Kalender").click();
  const file = await readFile(await (await download).path(), "utf8");
  expect(file).toContain("DTSTART:20990704T173000Z\r\nDTEND:20990705T000000Z\r\nSUMMARY:Jägerball");

  await button(page, "Bearbeiten").click();
  await page.getByRole("switch", { name: "Ganztägig" }).click();
  await button(page, "Speichern").click();
  await expect(shown(page, "4. Juli 2099 · Ganztägig")).toBeVisible();

  await button(page, "Löschen").click();
  await answer(page, "Löschen");
  await expect(shown(page, "Keine Termine geplant")).toBeVisible();
});

test("the month shows an event on each of its days", async ({ server, visit }) => {
  const { admin } = await server.foundGroup();
  const nextMonth = shiftDay(`${dayOf(Date.now(), "Europe/Berlin").slice(0, 7)}-01`, 31).slice(0, 7);
  const days = { start: `${nextMonth}-10T12:00:00Z`, end: `${nextMonth}-12T12:00:00Z`, allDay: true };
  await admin.call(eventRoutes.create, { body: { title: "Hegeschau", ...days } });
  const page = await visit(admin, "/calendar");
  await choice(page, "Monat").click();
  await button(page, "Nächster Monat").click();
  await expect(choice(page, /Hegeschau/)).toHaveText(["10", "11", "12"]);
  await choice(page, /, 12\. /).click();
  await expect(button(page, /Hegeschau/)).toBeVisible();
  await choice(page, /, 13\. /).click();
  await expect(shown(page, /^Am 13\..* steht nichts an/)).toBeVisible();
  await button(page, "Neuer Termin").click();
  await expect(field(page, "Datum")).toHaveValue(/^13\./);
});

test("a member replies from the news banner with guests, and the admin sees who has not", async ({ server, visit }) => {
  const { admin, addMember } = await server.foundGroup();
  const { id } = await admin.call(eventRoutes.create, { body: meeting });
  const page = await visit(await addMember(), "/news");
  await button(page, /Versammlung/).click();
  await choice(page, "Ja").click();
  await expect(shown(page, "1 Zusage")).toBeVisible();
  for (const count of ["1 Zusage · 1 Gast", "1 Zusage · 2 Gäste"]) {
    await expect(button(page, "Ein Gast mehr")).not.toHaveAttribute("aria-busy", "true");
    await button(page, "Ein Gast mehr").click();
    await expect(shown(page, count)).toBeVisible();
  }
  await expect(button(page, "Antworten ansehen")).toBeHidden();

  const desk = await visit(admin, `/calendar/events/${id}`);
  await button(desk, "Antworten ansehen").click();
  await expect(desk.getByRole("main")).toContainText(
    /Zugesagt \(1\).*Gisela Müller.*mit 2 Gästen.*Noch ohne Antwort \(1\).*Heinrich Brandt/,
  );
});

test("calendar and contacts read offline unopened, and a reply waits for the signal", async ({ server, visit }) => {
  const { admin, addMember } = await server.foundGroup();
  await admin.call(eventRoutes.create, { body: meeting });
  await admin.call(contactRoutes.create, { body: { name: "Bernd Köhler", phone: "0171 3920014" } });
  const page = await visit(await addMember(), "/more", INSTALLED);
  await installed(page);
  await page.waitForFunction(() =>
    ["Versammlung", "Köhler"].every((word) => JSON.stringify(localStorage).includes(word)),
  );
  await page.context().setOffline(true);

  await page.goto("/more/contacts");
  await expect(button(page, "0171 3920014 anrufen")).toBeVisible();
  await openTab(page, "Termine");
  await button(page, /Versammlung/).click();
  await choice(page, "Nein").click();
  await choice(page, "Ja").click();
  await expect(shown(page, "Wartet auf Versand")).toBeVisible();
  await expect(choice(page, "Ja")).toBeChecked();

  await page.context().setOffline(false);
  await expect(shown(page, /^1\sZusage$/)).toBeVisible();
  await expect(shown(page, "Wartet auf Versand")).toBeHidden();
});

test("a member makes a calendar address and replaces it", async ({ server, visit }) => {
  const page = await visit(await (await server.foundGroup()).addMember(), "/calendar");
  await button(page, "Abonnieren").click();
  await button(page, "Abo einrichten").click();
  const address = shown(page, /events\.ics$/);
  const first = await address.innerText();
  await button(page, "Ersetzen").click();
  await answer(page, "Ersetzen");
  await expect(address).not.toHaveText(first);
  expect([(await fetch(first)).status, (await fetch(await address.innerText())).status]).toEqual([404, 200]);
});
