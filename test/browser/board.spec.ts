import { boardTeam, IN_TERRITORY, SALE, write } from "@waidkreis/backend/tests/support/board-team";
import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { stillClip } from "@waidkreis/dev/media/clips";
import { upload } from "@waidkreis/dev/media/upload";
import { attach } from "./attach";
import { answer, button, expect, field, openTab, shown, test } from "./fixtures";

const choose = (page, name) => page.getByRole("radio", { name, exact: true }).click();
const postsOf = async (person) => (await person.call(boardRoutes.list)).items;

test('acceptance check 7: another member sees an anonymous experience as by "Member"', async ({ server, visit }) => {
  const { author, reader } = await boardTeam(server);
  const page = await visit(author, "/board");
  await choose(page, "Erlebnisse");
  await button(page, "Jagderlebnis teilen").click();
  await field(page, "Dein Erlebnis").fill("Auf der Kanzel eingeschlafen.");
  await page.getByRole("switch", { name: "Anonym veröffentlichen" }).click();
  await button(page, "Veröffentlichen").click();
  await expect(button(page, /eingeschlafen/)).toContainText("Anonym, von dir");

  const other = await visit(reader, "/board?kind=experience", { locale: "en-GB" });
  await button(other, /eingeschlafen.*Member · /).click();
  await button(other, "Hide").click();
  await expect(button(other, "Only this post")).toBeVisible();
  await expect(shown(other, /^Member · /)).toBeVisible();
  expect(await other.content()).not.toContain("Quast");
});

test("acceptance check 8: a sighting made offline shows as queued, and publishes after reconnecting", async ({
  server,
  visit,
}) => {
  const { author, reader } = await boardTeam(server);
  const geolocation = { latitude: IN_TERRITORY.lat, longitude: IN_TERRITORY.lng };
  const page = await visit(author, "/map", { geolocation, permissions: ["geolocation"] });
  await expect(shown(page, /^Eichengrund/).first()).toBeVisible();
  await openTab(page, "Pinnwand");
  await expect(shown(page, "Noch keine Sichtungen")).toBeVisible();

  await page.context().setOffline(true);
  await button(page, "Sichtung eintragen").click();
  await button(page, /^Wildart/).click();
  await choose(page, "Schwarzwild");
  await field(page, "Anzahl").fill("501");
  await button(page, "Mein Standort").click();
  await expect(page.getByRole("switch", { name: "Im Revier" })).toBeChecked();
  await button(page, "Veröffentlichen").click();
  await expect(page.getByRole("alert")).toHaveText("Höchstens 500.");
  await field(page, "Anzahl").fill("7");
  await button(page, "Veröffentlichen").click();
  const card = button(page, /^Schwarzwild · 7 Stück/);
  await expect(card).toContainText("Wartet auf Versand");
  expect(await postsOf(reader)).toEqual([]);

  await page.context().setOffline(false);
  await expect(card).toHaveText([/Im Revier.*Wendelin Quast/]);
  expect(await postsOf(reader)).toMatchObject([{ status: "published", count: 7, inTerritory: true, ...IN_TERRITORY }]);
});

test("acceptance check 10: an opportunity stays pending until an admin approves the register entry", async ({
  server,
  visit,
}) => {
  const { admin, author, reader } = await boardTeam(server);
  const page = await visit(author, "/board?kind=opportunity");
  await button(page, "Kostenlos eintragen").click();
  await expect(shown(page, "Dein Eintrag wartet auf Freischaltung")).toBeVisible();
  await button(page, "Bieten oder suchen").click();
  await field(page, "Überschrift").fill("Bockjagd im Mai");
  await button(page, "Veröffentlichen").click();
  await answer(page, "Ohne Kontakt veröffentlichen");
  await expect(button(page, /^Bockjagd im Mai/)).toHaveText([/Wartet auf Freischaltung/]);
  expect(await postsOf(reader)).toEqual([]);

  const adminPage = await visit(admin, "/more/waiting");
  await expect(adminPage.getByRole("tab", { name: "Mehr" })).toContainText("1");
  await button(adminPage.getByRole("group", { name: "Wendelin Quast" }), "Freischalten").click();
  await expect(shown(adminPage, "Alles erledigt")).toBeVisible();
  await expect(adminPage.getByRole("tab", { name: "Mehr" })).not.toContainText("1");
  expect(await postsOf(reader)).toMatchObject([{ title: "Bockjagd im Mai", status: "published" }]);
  await expect(button(page, /^Bockjagd im Mai/)).not.toContainText("Wartet auf Freischaltung");
});

test("acceptance check 11: a member deletes their own sale post, and it leaves all lists", async ({
  server,
  visit,
}) => {
  const { admin, author } = await boardTeam(server);
  await write(author, SALE);
  const page = await visit(author, "/board?kind=sale");
  await button(page, /^Fernglas/).click();
  await button(page, "Löschen").click();
  await answer(page, "Löschen");
  await expect(shown(page, "Noch nichts zu verkaufen")).toBeVisible();
  expect(await postsOf(admin)).toEqual([]);
});

test("an offer without contact details prompts for them and focuses the phone field", async ({ server, visit }) => {
  const { admin } = await server.foundGroup();
  const page = await visit(admin, "/board/entries/new?kind=sale");
  await field(page, "Überschrift").fill("Ansitzsack");
  await button(page, "Veröffentlichen").click();
  await answer(page, "Kontakt eintragen");
  await expect(field(page, "Telefon")).toBeFocused();
  expect(await postsOf(admin)).toEqual([]);
});

test("a member reports a post, hides its author and shows them again, and an admin removes it", async ({
  server,
  visit,
}) => {
  const { admin, author, reader } = await boardTeam(server);
  await write(author, SALE);
  const page = await visit(reader, "/board?kind=sale");
  await button(page, /^Fernglas/).click();
  await button(page, "Beanstanden").click();
  await choose(page, "Waffen oder Munition");
  await button(page, "An die Admins senden").click();
  await button(page, "Ausblenden").click();
  await answer(page, "Alle Beiträge von Wendelin Quast");
  await expect(shown(page, "Noch nichts zu verkaufen")).toBeVisible();
  await page.goto("/board/hidden");
  await button(page, "Einblenden").click();
  await expect(shown(page, "Nichts ausgeblendet")).toBeVisible();

  const adminPage = await visit(admin, "/more/waiting");
  const reported = adminPage.getByRole("group", { name: SALE.title });
  await expect(reported).toContainText("Waffen oder Munition");
  await button(reported, "Entfernen").click();
  await answer(adminPage, "Entfernen");
  await expect(shown(adminPage, "Alles erledigt")).toBeVisible();
  expect(await postsOf(author)).toEqual([]);
});

test("a picked clip becomes a reel, and the pager plays one at a time with its neighbours loaded", async ({
  server,
  visit,
}) => {
  const { author } = await boardTeam(server);
  const buffer = await stillClip(2);
  for (const title of ["Drittes", "Zweites"]) {
    await write(author, { kind: "reel", title, videoId: await upload(author, buffer) });
  }
  const page = await visit(author, "/board?kind=reel");
  await button(page, "Reel erstellen").click();
  await attach(page, { name: "bock.mp4", mimeType: "video/mp4", buffer });
  await field(page, "Überschrift").fill("Erstes");
  await button(page, "Veröffentlichen").click();
  await expect(button(page, /^Erstes.*Quast/)).toBeVisible();
  await button(page, /^Drittes/).click();

  const players = () =>
    page
      .locator("video")
      .evaluateAll((videos) =>
        videos.map(({ paused, readyState }) => readyState > 2 && (paused ? "loaded" : "playing")),
      );
  await expect.poll(players).toEqual(["loaded", "playing"]);
  await expect(page.getByRole("tab")).toHaveCount(0);
  await button(page, "Voriges Reel").click();
  await expect(page.getByRole("heading", { name: "Zweites" })).toBeVisible();
  await expect.poll(players).toEqual(["loaded", "playing", "loaded"]);
  await button(page, "Mehr zu diesem Reel").click();
  await expect.poll(players).not.toContain("playing");
  await button(page, "Zurück").click();
  await expect.poll(players).toEqual(["loaded", "playing", "loaded"]);
  await expect(page.locator("video").nth(1)).toBeInViewport({ ratio: 0.9 });
});
