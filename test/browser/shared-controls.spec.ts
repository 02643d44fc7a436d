import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { button, expect, field, shown, test } from "./fixtures";
import { groupWithHides } from "./hides";

async function sendSecondClick(page) {
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

test("a double tap that opens a prefilled form does not submit it", async ({ server, visit }) => {
  const { gisela, oak } = await groupWithHides(server);
  const page = await visit(gisela, `/map/facilities/${oak.id}`);
  await button(page, "Reservieren").click();
  await expect(field(page, "Beginn")).toBeVisible();
  await button(page, "Reservieren").hover();
  await sendSecondClick(page);

  await button(page, "Zurück").click();
  await expect(page).toHaveURL(`/map/facilities/${oak.id}`);
  expect((await gisela.call(reservationRoutes.mine)).items).toEqual([]);
});

test("the browser's back button cancels a question about the screen that it leaves", async ({ server, visit }) => {
  const page = await visit((await server.foundGroup()).admin, "/more");
  await button(page, "Einstellungen").click();
  await button(page, /^Abmelden/).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a form scrolls to an invalid field that is not a text input", async ({ server, visit }) => {
  const page = await visit(await server.addAdvertiser(), "/adverts/edit", { viewport: { width: 360, height: 560 } });
  await field(page, "Überschrift").fill("Wildwannen");
  await button(page, "Zur Prüfung einreichen").click();
  await expect(page.getByRole("alert")).toBeInViewport();
});

test("cached data shows its age while the server answers 503", async ({ server, visit }) => {
  const page = await visit((await server.foundGroup()).admin, "/more/contacts");
  await expect(shown(page, "Noch keine Kontakte")).toBeVisible();
  await page.route("**/api/**", (route) => route.fulfill({ status: 503, json: { code: "unavailable", message: "" } }));
  await page.reload();
  await expect(shown(page, /^Server gestört · Stand: /)).toBeVisible();
});

test("all five tabs fit a phone's browser at 200 % zoom", async ({ server, visit }) => {
  const page = await visit((await server.foundGroup()).admin, "/more", { viewport: { width: 195, height: 390 } });
  await expect(page.getByRole("tab", { name: "Mehr" })).toBeInViewport({ ratio: 0.99 });
});
