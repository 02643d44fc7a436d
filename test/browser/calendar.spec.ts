import { readFile } from "node:fs/promises";
import { answer, button, expect, field, shown, test } from "./fixtures";

test("an admin abroad plans, exports, changes and deletes an event in the group's time", async ({ server, visit }) => {
  const { admin } = await server.foundGroup();
  const page = await visit(admin, "/calendar", { timezoneId: "America/Vancouver" });
  await button(page, "Neuer Termin").click();
  await page.getByRole("radio", { name: "Jägerball", exact: true }).click();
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
