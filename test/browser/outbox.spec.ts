import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { answer, button, expect, field, shown, signInByLink, test } from "./fixtures";

const storedNames = async (admin) => (await admin.call(contactRoutes.list)).items.map(({ name }) => name);
const item = (page, name) => page.getByRole("group", { name });

async function addContact(page, name) {
  await button(page, "Neuer Kontakt").click();
  await field(page, "Name").fill(name);
  await page.getByRole("radio", { name: "Wolfsberater" }).click();
  await button(page, "Speichern").click();
  await expect(button(page, new RegExp(`${name}.*Wartet auf Versand`))).toBeVisible();
}

async function offlineAtContacts(server, visit) {
  const team = await server.foundGroup();
  const page = await visit(team.admin, "/more/contacts");
  await expect(shown(page, "Noch keine Kontakte")).toBeVisible();
  await page.context().route("**/api/**", (route) => route.abort());
  return { ...team, page };
}

async function reconnect(context) {
  await context.unrouteAll();
  await Promise.all(context.pages().map((page) => page.evaluate(() => dispatchEvent(new Event("online")))));
}

test("of two queued items the first is discarded and the second edited: only the second is sent, as edited", async ({
  server,
  visit,
}) => {
  const { admin, page } = await offlineAtContacts(server, visit);
  await page.evaluate(() => {
    Object.defineProperty(navigator, "onLine", { value: false, configurable: true });
    dispatchEvent(new Event("offline"));
    delete navigator.onLine;
  });
  await expect(shown(page, /^Offline · Stand: /)).toBeVisible();
  await addContact(page, "Erster");
  await addContact(page, "Zweiter");
  await button(page, /^Erster/).click();

  await button(item(page, "Erster"), "Verwerfen").click();
  await answer(page, "Verwerfen");
  await button(item(page, "Zweiter"), "Bearbeiten").click();
  await expect(page.getByRole("radio", { name: "Wolfsberater" })).toBeChecked();
  await field(page, "Name").fill("Zweite");
  await button(page, "Speichern").click();
  await expect(page.getByRole("group")).toHaveAccessibleName("Zweite");

  await reconnect(page.context());
  await expect(shown(page, "Alles gesendet")).toBeVisible();
  expect(await storedNames(admin)).toEqual(["Zweite"]);
});

test("an item whose reply was lost is resent unchanged before it can be edited", async ({ server, visit }) => {
  const { admin } = await server.foundGroup();
  const page = await visit(admin, "/more/contacts");
  // The connection drops after the server has stored the contact. An earlier drop would leave the item unsent.
  await page.route("**/api/contacts", async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    await route.fetch();
    await page.context().route("**/api/**", (laterRoute) => laterRoute.abort());
    await route.abort();
  });
  await addContact(page, "Ungewiss");
  await button(page, /^Ungewiss/).click();
  await button(page, "Bearbeiten").click();
  await expect(shown(page, "vielleicht schon angekommen")).toBeVisible();

  await page.unrouteAll({ behavior: "wait" });
  await reconnect(page.context());
  await expect(shown(page, "Alles gesendet")).toBeVisible();
  expect(await storedNames(admin)).toEqual(["Ungewiss"]);
});

test("with two tabs open, both show a queued item and one of them sends it", async ({ server, visit }) => {
  const { admin, page } = await offlineAtContacts(server, visit);
  const otherTab = await page.context().newPage();
  await otherTab.goto("/more/outbox");
  await addContact(page, "Einmal");
  await expect(item(otherTab, "Einmal")).toBeVisible();

  const sent = [];
  page
    .context()
    .on("response", (response) => response.url().endsWith("/contacts") && sent.push(response.request().method()));
  await reconnect(page.context());
  await expect(shown(otherTab, "Alles gesendet")).toBeVisible();
  await expect(button(page, "Einmal bearbeiten")).toBeVisible();
  expect(sent.filter((method) => method === "POST")).toHaveLength(1);
  expect(await storedNames(admin)).toEqual(["Einmal"]);
});

test("one user's cache and outbox neither show nor send under another's sign-in", async ({ server, visit }) => {
  const [{ admin: anna }, { admin: bernd }] = [await server.foundGroup(), await server.foundGroup()];
  await anna.call(contactRoutes.create, { body: { name: "Annas Tierarzt", role: "Tierarzt" } });
  const page = await visit(await server.signIn(anna.email), "/more/contacts");
  await page.route("**/api/contacts", (route) =>
    route.request().method() === "POST"
      ? route.fulfill({ status: 503, json: { code: "unavailable", message: "" } })
      : route.fallback(),
  );
  await addContact(page, "Annas Entwurf");

  async function switchTo({ email }, warning) {
    await page.goto("/more/settings");
    await button(page, /^Abmelden/).click();
    await expect(page.getByRole("dialog")).toContainText(warning);
    await answer(page, "Abmelden");
    await expect(button(page, "Anmeldelink senden")).toBeVisible();
    await page.unrouteAll();
    await signInByLink(page, server, email);
    await page.goto("/more/contacts");
  }

  await switchTo(bernd, "Ein Eintrag ist noch nicht gesendet");
  await expect(shown(page, "Noch keine Kontakte")).toBeVisible();
  await expect(page.getByText("Annas")).toHaveCount(0);
  expect([await storedNames(bernd), await storedNames(anna)]).toEqual([[], ["Annas Tierarzt"]]);

  await switchTo(anna, "Die Daten deiner Gruppe");
  await expect(button(page, "Annas Entwurf bearbeiten")).toBeVisible();
});
