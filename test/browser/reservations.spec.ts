import { waitIfNearMidnight } from "@waidkreis/backend/tests/support/midnight";
import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { slotOf } from "@waidkreis/contracts/rules/slots";
import { HOUR_MS, iso } from "@waidkreis/contracts/rules/time";
import { answer, button, expect, field, INSTALLED, installed, shown, test } from "./fixtures";
import { fillSlot, groupWithHides, inDays, ZONE } from "./hides";

const reserve = (person, stand, slot) =>
  person.call(reservationRoutes.create, { body: { facilityId: stand.id, ...slot } });
const heldBy = async (person) => (await person.call(reservationRoutes.mine)).items;

test("acceptance check 5: with a hide reserved 06:00–09:00, another member's 08:00–10:00 shows a clash", async ({
  server,
  visit,
}) => {
  const { gisela, karl, oak } = await groupWithHides(server);
  await waitIfNearMidnight();
  const day = inDays(2);
  const [first, second] = await Promise.all([gisela, karl].map((person) => visit(person, `/map/facilities/${oak.id}`)));
  for (const page of [first, second]) await button(page, "Reservieren").click();

  await fillSlot(first, day, "06:00", "09:00");
  await button(first, "Reservieren").click();
  await expect(shown(first, /Reserviert: .*06:00–09:00/)).toBeVisible();
  await button(first, "Nächster Tag").dblclick();
  await expect(shown(first, "06:00–09:00 · Gisela Müller")).toBeVisible();

  await fillSlot(second, day, "08:00", "10:00");
  await button(second, "Reservieren").click();
  await expect(second.getByRole("alert")).toContainText(
    /Gisela Müller hat „Eichenkanzel“ schon reserviert: .*06:00–09:00/,
  );
  expect(await heldBy(karl)).toEqual([]);

  await field(second, "Beginn").fill("9");
  await expect(second.getByRole("alert")).toBeHidden();
  await button(second, "Reservieren").click();
  await expect.poll(() => heldBy(karl)).toMatchObject([slotOf({ day, from: "09:00", until: "10:00" }, ZONE)]);
});

test("three taps reserve a stand from the map, warned of a neighbour whom the list shows as out", async ({
  server,
  visit,
}) => {
  const { gisela, karl, moor } = await groupWithHides(server);
  await reserve(karl, moor, { start: iso(Date.now()), end: iso(Date.now() + 23 * HOUR_MS) });
  const page = await visit(gisela, "/map");
  await button(page, /^Eichenkanzel/).click();
  await button(page, "Reservieren").click();
  await expect(shown(page, /Moorleiter · 223\sm nördlich\sKarl Vogt/)).toBeVisible();
  await expect(shown(page, "% beleuchtet")).toBeVisible();
  await button(page, "Trotz Nachbar reservieren").click();
  await expect.poll(() => heldBy(gisela)).toMatchObject([{ facilityName: "Eichenkanzel" }]);

  await expect(button(page, /^Moorleiter · Karl Vogt bis/)).toBeVisible();
  await button(page, "Schließen").click();
  await button(page, /^Wer ist draußen/).click();
  await expect(page.getByRole("heading", { name: "Jetzt draußen" })).toBeVisible();
  await expect(button(page, /^Karl Vogt Moorleiter bis/)).toBeVisible();
});

test("the map says that it is incomplete when the reservations fail to load", async ({ server, visit }) => {
  const { gisela } = await groupWithHides(server);
  const page = await visit(gisela, "/api/health");
  await page.route("**/api/reservations/group*", (route) =>
    route.fulfill({ status: 500, json: { code: "fault", message: "" } }),
  );
  await page.goto("/map");
  await expect(page.getByRole("alert")).toContainText("Die Karte ist unvollständig");
});

test("a night picked from the timeline is not queued offline, and is stored once when its answer gets lost", async ({
  server,
  visit,
}) => {
  const { admin, gisela, moor } = await groupWithHides(server);
  await admin.call(facilityRoutes.update, { params: { id: moor.id }, body: { closed: true } });
  const page = await visit(gisela, "/map/reservations/timeline");
  await button(page, "Nächster Tag").click();
  await expect(button(page, /^(Eichenkanzel|Moorleiter) reservieren/)).toHaveCount(2);
  await button(page, /^Eichenkanzel reservieren/)
    .last()
    .click();
  await field(page, "Datum").fill("21.06.2090");
  await expect(field(page, "Beginn")).toHaveValue("19:45");
  await expect(page.getByRole("radio", { name: "Abends" })).toBeChecked();
  const night = { day: inDays(3), from: "21:00", until: "02:00" };
  await fillSlot(page, ...Object.values(night));
  await expect(shown(page, "Endet am nächsten Tag")).toBeVisible();

  await page.context().setOffline(true);
  await button(page, "Reservieren").click();
  await expect(page.getByRole("alert")).toContainText("Reservieren geht nur mit Empfang");
  await page.context().setOffline(false);
  await expect(shown(page, /^Offline/)).toBeHidden();
  expect(await heldBy(gisela)).toEqual([]);

  await page.route("**/api/reservations", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, "Reservieren").click();
  await expect.poll(() => heldBy(gisela)).toHaveLength(1);
  await expect(page.getByRole("alert")).toBeVisible();
  await button(page, "Reservieren").click();
  await expect(shown(page, /^Reserviert:/)).toBeVisible();
  expect(await heldBy(gisela)).toMatchObject([slotOf(night, ZONE)]);
});

test("reservations read offline three weeks later, and a cancellation waits for the signal", async ({
  server,
  visit,
}) => {
  const { gisela, oak, moor } = await groupWithHides(server);
  await reserve(gisela, moor, slotOf({ day: inDays(2), from: "06:00", until: "09:00" }, ZONE));
  await reserve(gisela, oak, slotOf({ day: inDays(25), from: "06:00", until: "09:00" }, ZONE));
  const page = await visit(gisela, "/more/reservations", INSTALLED);
  await expect(shown(page, "Moorleiter")).toBeVisible();
  await installed(page);
  await page.context().setOffline(true);
  await page.clock.setSystemTime(Date.now() + 21 * 24 * HOUR_MS);
  await page.reload();

  await button(page, /^Stornieren: Eichenkanzel/).click();
  await answer(page, "Stornieren");
  await expect(shown(page, "Stornierung wartet auf Empfang")).toBeVisible();
  await expect(shown(page, "Moorleiter")).toBeHidden();
  await page.context().setOffline(false);
  await expect(shown(page, "Du hast nichts reserviert")).toBeVisible();
  expect(await heldBy(gisela)).toMatchObject([{ facilityName: "Moorleiter" }]);
});
