import { answer, button, expect, field, installed, INSTALLED, shown, test } from "./fixtures";
import { beginYearling, choose, groupWithYearlings, light, submit } from "./roe-yearlings";

const queued = (page) => button(page, /Rehwild · Jährling, erlegt.*Wartet auf Versand/);
const deviceKnows = (page, color) =>
  page.waitForFunction(
    (text) => Object.values(localStorage).some((stored) => stored.includes(text)),
    `"light":"${color}"`,
  );

test("a report filed offline is still queued after a reload offline, moves the light, and is stored once on reconnect", async ({
  server,
  visit,
}) => {
  const { member, membersReports } = await groupWithYearlings(server, 7);
  const page = await visit(member, "/more/harvest/mine", INSTALLED);
  await installed(page);
  await deviceKnows(page, "green");
  await page.context().setOffline(true);
  await beginYearling(page);
  await expect(light(page, "grün")).toBeVisible();
  await submit(page);
  await expect(queued(page)).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 3.5 * 3_600_000);
  await page.reload();
  await expect(queued(page)).toBeVisible();
  await button(page, "Was ist noch frei?").click();
  await expect(light(page, "gelb")).toBeVisible();
  await expect(shown(page, "Stand: vor 3 Std. · mit deiner ungesendeten Meldung")).toBeVisible();
  expect(await membersReports()).toEqual([]);

  await page.context().setOffline(false);
  await expect(shown(page, /Stand: gerade eben$/)).toBeVisible();
  await expect(shown(page, "8 von 10")).toBeVisible();
  expect(await membersReports()).toHaveLength(1);
});

test("the last free head is stored but the reply is lost: the retry counts once and is no refusal", async ({
  server,
  visit,
}) => {
  const { member, membersReports } = await groupWithYearlings(server, 9);
  const page = await visit(member, "/more/harvest/mine");
  const statuses = [];
  await page.route("**/api/harvest/reports", async (route) => {
    const response = await route.fetch();
    await (statuses.push(response.status()) === 1 ? route.abort() : route.fulfill({ response }));
  });
  await beginYearling(page);
  await submit(page);
  await expect.poll(() => statuses, { timeout: 20_000 }).toEqual([200, 200]);
  await expect(button(page, /Rehwild · Jährling, erlegt/)).toHaveCount(1);
  await expect(queued(page)).toBeHidden();
  expect(await membersReports()).toMatchObject([{ status: "booked" }]);
  await deviceKnows(page, "red");
});

test("another member takes the last head while a report is queued: its author is told, and can edit it with nothing lost", async ({
  server,
  visit,
}) => {
  const { member, shoot, membersReports } = await groupWithYearlings(server, 9);
  const page = await visit(member, "/more/harvest/mine");
  await beginYearling(page);
  await expect(light(page, "gelb")).toBeVisible();
  await page.context().setOffline(true);
  await field(page, "Bemerkung").fill("Am Mühlenbach");
  await field(page, "Gewicht, aufgebrochen").fill("12,5");
  await submit(page);
  await expect(queued(page)).toBeVisible();
  await shoot(1);
  await page.context().setOffline(false);
  await expect(page.getByRole("dialog")).toContainText("Das Soll würde überschritten: 10 von 10");
  await answer(page, "Zum Postausgang");

  await button(page, "Bearbeiten").click();
  await page.waitForURL(/outboxId=/);
  await page.reload();
  await expect(light(page, "rot")).toBeVisible();
  await expect(page.getByRole("alert")).toContainText("10 von 10");
  await choose(page, "Rehbock");
  await expect(page.getByRole("alert")).toBeHidden();
  await submit(page);
  await expect(shown(page, /^Gemeldet/)).toBeVisible();
  await expect(button(page, "Postausgang (1)")).toBeHidden();
  expect(await membersReports()).toMatchObject([{ ageClass: "buck", remark: "Am Mühlenbach", weightKg: 12.5 }]);
});
