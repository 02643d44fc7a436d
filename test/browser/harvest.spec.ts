import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { readFile } from "node:fs/promises";
import { answer, button, expect, field, shown, test } from "./fixtures";
import { beginYearling, choose, groupWithYearlings, light, submit } from "./roe-yearlings";

const yearlingRow = (page) => page.getByRole("row", { name: /^Jährling/ });

test("acceptance check 3: with 7 of 10 roe yearlings the light is green, and after one more it is amber", async ({
  server,
  visit,
}) => {
  const { member } = await groupWithYearlings(server, 7);
  const page = await visit(member, "/news");
  await beginYearling(page);
  await expect(light(page, "grün")).toBeVisible();
  await expect(shown(page, "7 von 10, noch 3 frei")).toBeVisible();
  await submit(page);

  await beginYearling(page);
  await expect(light(page, "gelb")).toBeVisible();
  await expect(shown(page, "8 von 10, noch 2 frei")).toBeVisible();
});

test("acceptance check 4: at 10 of 10 a shot is refused, and found dead shows under fallen in the admin's table", async ({
  server,
  visit,
}) => {
  const { admin, member, membersReports } = await groupWithYearlings(server, 10);
  const page = await visit(member, "/more/harvest/mine");
  await beginYearling(page);
  await expect(light(page, "rot")).toBeVisible();
  await expect(button(page, "Meldung senden")).toBeDisabled();
  await choose(page, "Fallwild");
  await submit(page);
  await expect.poll(membersReports).toMatchObject([{ category: "fallen" }]);

  const desk = await visit(admin, "/more/harvest/overview");
  await expect(desk.getByRole("columnheader")).toHaveText(["Rehwild", "Soll", "Erlegt", "Fallwild", "Wolfsriss"]);
  await expect(yearlingRow(desk).getByRole("cell")).toHaveText(["", "10", "1", "0"]);
});

test("a shot refused in the form is passed on whole, and an admin raises the target and books it", async ({
  server,
  visit,
}) => {
  const { admin, member, shoot, membersReports } = await groupWithYearlings(server, 9);
  const page = await visit(member, "/more/harvest/mine");
  await beginYearling(page);
  await expect(light(page, "gelb")).toBeVisible();
  await field(page, "Gewicht, aufgebrochen").fill("12,5");
  await shoot(1);
  await submit(page);
  await expect(page.getByRole("alert")).toContainText("10 von 10");
  await button(page, "An die Admins weitergeben").click();
  await answer(page, "Ja, weitergeben");
  await expect(shown(page, "Entscheidung offen")).toBeVisible();

  const desk = await visit(admin, "/more/harvest/overview");
  await button(desk, /Entscheidung offen/).click();
  await button(desk, "Soll auf 11 erhöhen und buchen").click();
  await expect.poll(membersReports).toMatchObject([{ status: "booked", weightKg: 12.5 }]);
  await button(desk, "Zurück").click();
  await expect(yearlingRow(desk).getByRole("textbox")).toHaveValue("11");
});

test("an admin edits targets in the table, downloads it, and copies the targets to the next season", async ({
  server,
  visit,
}) => {
  const { admin, season } = await groupWithYearlings(server, 7);
  const page = await visit(admin, "/more/harvest/overview");
  const target = yearlingRow(page).getByRole("textbox");
  const enter = (text) => target.fill(text).then(() => target.blur());
  await enter("7,5");
  await expect(page.getByRole("alert")).toContainText("ganze Zahl");
  await enter("5");
  await answer(page, "Abbrechen");
  await expect(target).toHaveValue("10");
  await enter("");
  await expect(yearlingRow(page)).toContainText("kein Soll");
  await enter(" 8 ");
  await expect(yearlingRow(page)).toContainText("noch 1 frei");

  await button(page, "Exportieren").click();
  const [download] = await Promise.all([page.waitForEvent("download"), answer(page, "Übersicht als CSV")]);
  expect(download.suggestedFilename()).toMatch(/^Streckenübersicht.*\.csv$/);
  expect(await readFile(await download.path(), "utf8")).toBe(
    `\ufeffWildart;Altersklasse;Soll;erlegt;Fallwild;Wolfsriss;noch frei;Ampel;Jagdjahr\r\nRehwild;Jährling;8;7;0;0;1;fast erfüllt;${season}\r\n`,
  );
  await answer(page, "Schließen");

  await button(page, "Nächstes Jagdjahr").click();
  await button(page, `Fehlendes Soll aus ${season} übernehmen`).click();
  await expect(yearlingRow(page)).toContainText("noch 8 frei");
});

test("an admin corrects a report, sees who changed what, and finds it by filter once it is voided", async ({
  server,
  visit,
}) => {
  const { admin, report } = await groupWithYearlings(server, 10);
  const page = await visit(admin, "/more/harvest/reports");
  await button(page, /10 × Rehwild/).click();
  await button(page, "Korrigieren").click();
  await field(page, "Anzahl").fill("11");
  await expect(button(page, "Speichern")).toBeDisabled();
  await field(page, "Anzahl").fill("1");
  await button(page, "Speichern").click();
  await expect(shown(page, /→/)).toHaveText(["Anzahl: 10 Stück → 1 Stück"]);
  await button(page, "Stornieren").click();
  await answer(page, "Stornieren");
  await expect(button(page, "Korrigieren")).toBeHidden();

  await button(page, "Zurück").click();
  await expect(shown(page, "Keine Meldungen")).toBeVisible();
  await button(page, "Filtern").click();
  await button(page, "Status: Gebucht").click();
  await choose(page, "Storniert");
  await expect(button(page, /Rehwild · Jährling, erlegt/)).toContainText("Storniert");
  expect(await admin.call(harvestRoutes.get, { params: report })).toEqual({ ...report, count: 1, status: "voided" });
});
