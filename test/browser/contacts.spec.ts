import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { answer, button, expect, field, shown, test } from "./fixtures";

/** The address that a tap hands to another app. It is caught in the page, so none opens. */
async function handedOver(page, name) {
  await page.evaluate(() => {
    window.leftFor = new Promise((resolve) => {
      navigation.onnavigate = (event) => {
        navigation.onnavigate = null;
        event.preventDefault();
        resolve(event.destination.url);
      };
    });
  });
  await button(page, name).click();
  return page.evaluate(() => window.leftFor);
}

test("an admin adds a contact, finds it without umlauts, dials, mails and deletes it", async ({ server, visit }) => {
  const { admin } = await server.foundGroup();
  await admin.call(contactRoutes.create, { body: { name: "Ute Lindhorst", role: "wolfOfficer" } });
  const page = await visit(admin, "/more/contacts");
  await button(page, "Neuer Kontakt").click();
  await field(page, "Name").fill("Jörg Müller");
  await page.getByRole("radio", { name: "Andere" }).click();
  await field(page, "Welche Aufgabe?").fill("Bläserobmann");
  await field(page, "Telefon").fill("folgt");
  await field(page, "E-Mail-Adresse").fill("horn@waidkreis.test");
  await button(page, "Speichern").click();
  await expect(shown(page, /^Gib eine Telefonnummer/)).toBeVisible();
  await field(page, "Telefon").fill("+49 (0)171 / 392 00-14");
  await button(page, "Speichern").click();

  await page.getByRole("searchbox").fill("mueller");
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["Bläserobmann"]);
  expect(await handedOver(page, /anrufen$/)).toBe("tel:+491713920014");
  expect(await handedOver(page, /^E-Mail an/)).toBe("mailto:horn@waidkreis.test");

  await button(page, "Jörg Müller bearbeiten").click();
  await field(page, "Hinweis").fill("Verzogen");
  await button(page, "Kontakt löschen").click();
  await answer(page, "Löschen");
  await expect(shown(page, "Nichts gefunden")).toBeVisible();
});
