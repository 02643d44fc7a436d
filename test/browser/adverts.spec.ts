import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { drawPicture } from "@waidkreis/dev/media/pictures";
import { diamondAt, drawTerritory, placeAdvert } from "@waidkreis/dev/server/adverts";
import { attach } from "./attach";
import { answer, button, expect, field, openTab, shown, test } from "./fixtures";

// Adverts cross groups, so these tests keep far from each other and from the heath, where other tests hunt.
test("acceptance check 9: an advert 95 km from the group is not shown, and one at 80 km is", async ({
  server,
  visit,
}) => {
  const { admin, addMember } = await server.foundGroup();
  const business = await server.addAdvertiser();
  // Both are approved while they are in reach, so that only the distance tells them apart.
  const { id } = await drawTerritory(admin, -280);
  for (const kilometres of [95, 80]) {
    const advert = await placeAdvert(business, kilometres - 300, { title: `Angebot aus ${kilometres} km` });
    await admin.call(advertRoutes.review, { params: { advertId: advert.id }, body: { approved: true } });
  }
  await admin.call(territoryRoutes.update, { params: { id }, body: { polygon: diamondAt(-300) } });
  const member = await addMember();
  const page = await visit(member, "/news");
  await expect(shown(page, /^Angebot aus/)).toHaveText(["Angebot aus 80 km"]);
  await expect(shown(page, /^Anzeige$/)).toBeVisible();
  await expect(shown(page, "Landhandel Voß · 80 km")).toBeVisible();

  // A short feed has one place for an advert. The far one does not get it even when it is free.
  const [near] = (await member.call(advertRoutes.feed)).items;
  await business.call(advertRoutes.withdraw, { params: { id: near.id } });
  await openTab(page, "Mehr");
  await openTab(page, "Aktuelles");
  await expect(page.getByText(/^Angebot aus/)).toHaveCount(0);
});

test("a business drafts and submits an advert, an admin approves, and an edit needs approval again", async ({
  server,
  visit,
}) => {
  const { admin } = await server.foundGroup();
  const { centreLat, centreLng } = await drawTerritory(admin, -550);
  const here = { permissions: ["geolocation"], geolocation: { latitude: centreLat, longitude: centreLng } };
  const portal = await visit(await server.addAdvertiser(), "/", here);
  await expect(shown(portal, "Noch keine Anzeige")).toBeVisible();
  await button(portal, "Neue Anzeige").click();
  await field(portal, "Überschrift").fill("Kirrmais ab Hof");
  await attach(portal, { name: "feld.jpg", mimeType: "image/jpeg", buffer: await drawPicture("field") });
  await button(portal, "Mein Standort").click();
  await expect(shown(portal, /^48[.,]008/)).toBeVisible();
  await button(portal, "Als Entwurf speichern").click();
  await button(portal, /Kirrmais ab Hof.*Entwurf/).click();
  await button(portal, "Zur Prüfung einreichen").click();
  await expect(shown(portal, "Wird geprüft")).toBeVisible();

  const page = await visit(admin, "/more/advert-reviews");
  await button(page, "Genehmigen").click();
  await expect(shown(page, /^Genehmigt$/)).toBeVisible();
  await page.goto("/news");
  await expect(shown(page, "Kirrmais ab Hof")).toBeVisible();
  await expect(page.locator("img[src^='blob:']")).toBeVisible();

  await portal.reload();
  await expect(shown(portal, /^Läuft$/)).toBeVisible();
  await button(portal, "Bearbeiten").click();
  await field(portal, "Text").fill("Jetzt auch im Big Bag.");
  await button(portal, "Speichern").click();
  await expect(shown(portal, "Wird geprüft")).toBeVisible();
  await button(portal, "Zurückziehen").click();
  await expect(shown(portal, /^Entwurf$/)).toBeVisible();
  await button(portal, "Löschen").click();
  await answer(portal, "Löschen");
  await expect(shown(portal, "Noch keine Anzeige")).toBeVisible();
});
