import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import { HOUR_MS, iso } from "@waidkreis/contracts/rules/time";
import { onHeath } from "@waidkreis/dev/demo/heath";
import { drawPicture } from "@waidkreis/dev/media/pictures";
import { attach } from "./attach";
import { answer, button, expect, field, shown, test } from "./fixtures";
import { installGoogleStandIn } from "./google-stand-in";

const square = (km) => [onHeath(-km, km), onHeath(km, km), onHeath(km, -km), onHeath(-km, -km)];
const sketch = (page) => page.getByRole("group", { name: "Skizze" });
const pin = (page, name) => button(sketch(page), name);
const scale = (page) => page.getByRole("img", { name: /Maßstab/ });

async function tap(page, ...spots) {
  for (const [x, y] of spots) await sketch(page).tap({ position: { x, y } });
}

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(page, locator, right, down) {
  await locator.hover();
  const { x, y } = await middleOf(locator);
  await page.mouse.down();
  await page.mouse.move(x + right, y + down);
  await page.mouse.up();
}

async function groupWithStand(server) {
  const team = await server.foundGroup();
  const territory = await team.admin.call(territoryRoutes.create, {
    body: { name: "Eichengrund", polygon: square(1.5), holes: [square(0.3)] },
  });
  const place = (type, name, east, north) =>
    team.admin.call(facilityRoutes.create, { body: { type, name, ...onHeath(east, north) } });
  return {
    ...team,
    territory,
    place,
    stand: await place("hide", "Moorkanzel", -0.8, 0.9),
    member: await team.addMember(),
  };
}

test("acceptance check 2: an admin with no territory draws 4 points and saves, and the polygon appears on every member's map", async ({
  server,
  visit,
}) => {
  const { admin, addMember } = await server.foundGroup();
  const page = await visit(admin, "/map", { hasTouch: true });
  await button(page, "Revier zeichnen").click();
  await field(page, "Name des Reviers").fill("Eichengrund");
  await tap(page, [90, 90], [290, 90], [90, 290], [290, 290]);
  await button(page, "Speichern").click();
  await expect(page.getByRole("alert")).toHaveText("Die Grenze kreuzt sich selbst.");
  await expect(page.getByTestId("faults")).toBeVisible();

  await button(page, "Rückgängig").click();
  await button(page, "Rückgängig").click();
  await tap(page, [280, 270], [90, 290]);
  await expect(shown(page, /4 Punkte · \d+\sha/)).toBeVisible();
  await button(page, "Speichern").click();
  await expect(shown(page, "Gespeichert.")).toBeVisible();

  expect((await admin.call(territoryRoutes.list)).items.map(({ polygon }) => polygon.length)).toEqual([4]);
  for (const viewer of [page, await visit(await addMember(), "/map"), await visit(await addMember(), "/map")]) {
    await expect(sketch(viewer).getByRole("img", { name: "Eichengrund" })).toBeInViewport();
    await expect(sketch(viewer).getByTestId("boundary")).toHaveAttribute("d", /^M[^L]+(L[^L]+){3}Z$/);
  }
});

test("the editor drags, inserts and removes points, and keeps the holes", async ({ server, visit }) => {
  const { admin, territory } = await groupWithStand(server);
  const page = await visit(admin, "/map/territories");
  await button(page, "Eichengrund bearbeiten").click();
  await drag(page, pin(page, "Grenzpunkt 1"), 60, 0);
  await pin(page, "Grenzpunkt 4").click();
  await button(page, "Punkt entfernen").click();
  await expect(shown(page, "3 Punkte")).toBeVisible();
  await button(page, "Rückgängig").click();
  const { x, y } = await middleOf(pin(page, "Grenzpunkt 1"));
  await page.mouse.click(x + 120, y - 30);
  await button(page, "Speichern").click();
  await expect(shown(page, "Gespeichert.")).toBeVisible();

  const { polygon, holes } = await admin.call(territoryRoutes.get, { params: { id: territory.id } });
  expect(polygon[0].lng).toBeGreaterThan(territory.polygon[0].lng + 0.005);
  expect(polygon.slice(2)).toEqual(territory.polygon.slice(1));
  expect(holes).toEqual(territory.holes);
});

test("the sketch map pans, pinches, zooms by wheel, filters, and opens pins that share a spot", async ({
  server,
  visit,
}) => {
  const { member, place } = await groupWithStand(server);
  await place("bait", "Kirrung", 0.8, 0.9);
  await place("camera", "Kamera", 0.8, 0.9);
  const page = await visit(member, "/map", { hasTouch: true });
  const before = await middleOf(pin(page, "Moorkanzel"));
  await drag(page, pin(page, "Moorkanzel"), 20, 150);
  await expect.poll(() => middleOf(pin(page, "Moorkanzel"))).toEqual({ x: before.x + 20, y: before.y + 150 });
  await expect(button(page, "Details")).toBeHidden();

  await expect(scale(page)).toHaveText(/500\sm/);
  await page.mouse.wheel(0, 240);
  await expect(scale(page)).toHaveText(/1\skm/);
  const screen = await page.context().newCDPSession(page);
  for (const [type, spread] of [
    ["touchStart", 40],
    ["touchMove", 60],
    ["touchMove", 90],
    ["touchEnd", 0],
  ]) {
    await screen.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: spread
        ? [
            { x: 150 - spread, y: 330 },
            { x: 150 + spread, y: 330 },
          ]
        : [],
    });
  }
  await expect(scale(page)).toHaveText(/500\sm/);

  await pin(page, /^2 Einträge/).click();
  await page.getByRole("radio", { name: "Kamera" }).click();
  await expect(shown(page, "Wildkamera · Eichengrund")).toBeVisible();
  await button(page, "Filter").click();
  await page.getByRole("checkbox", { name: "Hochsitze" }).click();
  await answer(page, "Fertig");
  await expect(button(page, "Filter (1)")).toBeVisible();
  await expect(pin(page, "Moorkanzel")).toBeHidden();
});

test("an admin adds a facility by long press, with a photo, and another at their position", async ({
  server,
  visit,
}) => {
  const { admin } = await groupWithStand(server);
  const here = onHeath(0.9, -0.7);
  const page = await visit(admin, "/map", {
    permissions: ["geolocation"],
    geolocation: { latitude: here.lat, longitude: here.lng },
  });
  await expect(page.getByRole("img", { name: "Mein Standort" })).toBeInViewport();
  await sketch(page).hover({ position: { x: 100, y: 200 } });
  await page.mouse.down();
  await expect(field(page, "Name")).toBeVisible();
  await page.mouse.up();
  await field(page, "Name").fill("Neue Leiter");
  await attach(page, { name: "leiter.jpg", mimeType: "image/jpeg", buffer: await drawPicture("hide") });
  await button(page, "Speichern").click();
  await expect(pin(page, "Neue Leiter")).toBeInViewport();

  await button(page, "Karte bearbeiten").click();
  await answer(page, "Einrichtung an meinem Standort");
  await page.getByRole("radio", { name: "Falle" }).click();
  await field(page, "Name").fill("Rohrfalle");
  await button(page, "Speichern").click();
  await expect(pin(page, "Rohrfalle")).toBeInViewport();
  expect((await admin.call(facilityRoutes.list)).items.slice(1)).toMatchObject([
    { name: "Neue Leiter", reservable: true, photoKeys: [expect.any(String)] },
    { name: "Rohrfalle", type: "trap", reservable: false, ...here },
  ]);
});

test("a defect reported offline reaches the admin, who closes the stand, and the pin shows it", async ({
  server,
  visit,
}) => {
  const { admin, member, stand } = await groupWithStand(server);
  await member.call(reservationRoutes.create, {
    body: { facilityId: stand.id, start: iso(Date.now()), end: iso(Date.now() + HOUR_MS) },
  });
  const page = await visit(member, "/map");
  await pin(page, /^Moorkanzel · .*bis/).click();
  await button(page, "Details").click();
  await button(page, "Mangel melden").click();
  await field(page, "Was ist nicht in Ordnung?").fill("Sprosse morsch");
  await attach(page, { name: "sprosse.jpg", mimeType: "image/jpeg", buffer: await drawPicture("hide") });
  await page.context().setOffline(true);
  await button(page, "Meldung senden").click();
  await expect(shown(page, "Mangel · Moorkanzel")).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, "Foto")).toBeVisible();

  const adminPage = await visit(admin, "/map/facilities/condition");
  await button(adminPage, /Moorkanzel.*Sprosse morsch/).click();
  await button(adminPage, "Prüfung eintragen").click();
  await button(adminPage, "Speichern").click();
  await expect(button(adminPage, /^Prüfung vom/)).toBeVisible();
  await button(adminPage, "Sperren").click();
  await expect(shown(adminPage, "Eine Reservierung wird storniert")).toBeVisible();
  await button(adminPage, "Sperren").click();
  await expect(shown(adminPage, "Gesperrt, bitte nicht benutzen")).toBeVisible();

  await button(page, "Auf der Karte").click();
  await expect(pin(page, "Moorkanzel · Gesperrt · Mangel")).toBeInViewport();
  await expect(button(page, "Reservieren")).toBeHidden();
});

test("Google's map loads only after the user agrees, once, and the sketch shows whenever it has no tiles", async ({
  server,
  visit,
}) => {
  const { member } = await groupWithStand(server);
  const page = await visit(member, "about:blank");
  const fetched = [];
  page.on("request", (request) => fetched.push(request.url()));
  await page.addInitScript(installGoogleStandIn);
  await page.route("**/api/config", (route) => route.fulfill({ json: { googleMaps: { key: "test", mapId: "test" } } }));
  await page.goto("/map");
  await expect(pin(page, "Moorkanzel")).toBeVisible();
  await expect(button(page, "Zustimmen")).toBeVisible();
  expect(fetched.filter((url) => /google.*\.js/.test(url))).toEqual([]);

  await button(page, "Zustimmen").click();
  await page.waitForFunction(() => window.standIn.map);
  await page.reload();
  await page.waitForFunction(() => window.standIn.rings === 2);
  await expect(sketch(page)).toBeVisible();
  await page.evaluate(() => window.standIn.map.dispatchEvent(new Event("tilesloaded")));
  await expect(sketch(page)).toBeHidden();
  await page.getByTitle("Moorkanzel").dispatchEvent("gmp-click");
  await expect(button(page, "Reservieren")).toBeVisible();
  await button(page, "Kartenart und Koordinaten").click();
  await page.getByRole("radio", { name: "Luftbild" }).click();
  await page.waitForFunction(() => window.standIn.map.options.mapTypeId === "hybrid");

  await page.evaluate(() => window.gm_authFailure());
  await expect(pin(page, "Moorkanzel")).toBeInViewport();
});
