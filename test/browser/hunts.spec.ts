import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { slotOf } from "@waidkreis/contracts/rules/slots";
import { answer, button, expect, field, INSTALLED, installed, openTab, shown, test } from "./fixtures";
import { fillSlot, groupWithHides, inDays, ZONE } from "./hides";

const choose = (scope, name) => scope.getByRole("radio", { name, exact: true }).click();

test("a driven hunt runs from invitation to stand plan, and an outsider then gets a clash", async ({
  server,
  visit,
}) => {
  const { admin, gisela, karl, addMember, oak } = await groupWithHides(server);
  const day = inDays(9);
  const leader = await visit(admin, "/calendar");
  await button(leader, "Neuer Termin").click();
  await choose(leader, "Drückjagd");
  await fillSlot(leader, day, "08:00", "14:00");
  await button(leader, "Speichern").click();
  await button(leader, /Drückjagd/).click();

  const [hers, his] = await Promise.all([visit(gisela, "/calendar", INSTALLED), visit(karl, "/calendar")]);
  for (const page of [hers, his]) await button(page, /Drückjagd/).click();
  await choose(hers, "Ja");
  await expect(shown(hers, "1 Zusage")).toBeVisible();
  await choose(his, "Ja");
  await expect(shown(his, "2 Zusagen")).toBeVisible();
  await button(his, "Ein Gast mehr").click();
  await expect(shown(his, "2 Zusagen · 1 Gast")).toBeVisible();
  await openTab(hers, "Aktuelles");

  await button(leader, "Stände vergeben").click();
  for (const [stand, hunter] of [
    [/^Eichenkanzel/, "Gisela Müller"],
    [/^Moorleiter/, "Karl Vogt"],
    [/^Feldkanzel/, "Gast von Karl Vogt"],
  ]) {
    await button(leader, stand).click();
    await choose(leader.getByRole("dialog"), hunter);
  }
  await field(leader, "Name des Gastes").fill("Uwe Rabe");
  await answer(leader, "Gast einteilen");
  await button(leader, "Speichern und mitteilen").click();
  await expect(shown(his, "Dein Stand: Moorleiter")).toBeVisible();

  // She hears of her stand, but first looks at it without signal.
  await hers.waitForFunction(() => Object.values(localStorage).some((stored) => stored.includes("Uwe Rabe")));
  await installed(hers);
  await hers.context().setOffline(true);
  await hers.goto("/calendar");
  await button(hers, /Drückjagd/).click();
  await button(hers, /^Dein Stand: Eichenkanzel/).click();
  await expect(button(hers, /Karl Vogt Moorleiter 223\sm nördlich/)).toBeVisible();
  await expect(button(hers, /Uwe Rabe \(Gast von Karl Vogt\) Feldkanzel 403\sm östlich/)).toBeVisible();

  await button(leader, /^Standplan ansehen/).click();
  const download = leader.waitForEvent("download");
  await button(leader, "Als PDF").click();
  expect((await download).suggestedFilename()).toMatch(/^Standplan.*\.pdf$/);

  const outsider = await visit(await addMember({ displayName: "Otto Behrens" }), `/map/reservations/new/${oak.id}`);
  await fillSlot(outsider, day, "13:00", "17:00");
  await button(outsider, /reservieren$/i).click();
  await expect(outsider.getByRole("alert")).toContainText(
    /Gisela Müller hat „Eichenkanzel“ schon reserviert: .*08:00–14:00/,
  );
});

test("an admin moves a hunter and the hours from the list, and keeps that work when a stand clashes", async ({
  server,
  visit,
}) => {
  const { admin, gisela, karl, oak, moor } = await groupWithHides(server);
  const day = inDays(9);
  const hours = (from, until) => slotOf({ day, from, until }, ZONE);
  const { id } = await admin.call(eventRoutes.create, { body: { title: "Drückjagd", ...hours("08:00", "14:00") } });
  await admin.call(huntRoutes.savePlan, {
    params: { id },
    body: { items: [{ facilityId: oak.id, userId: gisela.id }] },
  });
  await karl.call(reservationRoutes.create, { body: { facilityId: moor.id, ...hours("06:00", "09:00") } });

  const page = await visit(admin, `/calendar/hunts/${id}/edit`);
  await choose(page, "Schützen und Zeit");
  await button(page, "Gisela Müller Eichenkanzel").click();
  await choose(page, "Moorleiter 06:00–09:00 von Karl Vogt reserviert");
  await button(page, "Speichern und mitteilen").click();
  await expect(page.getByRole("alert")).toContainText("Karl Vogt hat „Moorleiter“ schon reserviert");
  await field(page, "Beginn").fill("9.30");
  await button(page, "Speichern und mitteilen").click();
  await expect(shown(page, "Standplan gespeichert.")).toBeVisible();
  const { items } = await admin.call(huntRoutes.plan, { params: { id } });
  expect(items).toMatchObject([{ facilityId: moor.id, userId: gisela.id, ...hours("09:30", "14:00") }]);
});
