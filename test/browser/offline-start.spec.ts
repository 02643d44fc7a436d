import { WEB_BUILD_DIR } from "@waidkreis/backend/src/paths";
import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { DAY_MS, HOUR_MS } from "@waidkreis/contracts/rules/time";
import { startScratchServer } from "@waidkreis/dev/server/scratch-server";
import { cp, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { deviceOf } from "../support/device";
import { navigateInApp, pathOf, settled } from "../tour/stop";
import { stops } from "../tour/stops";
import { button, expect, field, installed, INSTALLED, shown, test } from "./fixtures";

test("a screen never opened paints from the cache while no request returns, and then revalidates", async ({
  server,
  visit,
}) => {
  const { admin } = await server.foundGroup();
  const add = (name) => admin.call(contactRoutes.create, { body: { name, role: "Tierarzt" } });
  await add("Dr. Alt");
  const page = await visit(admin, "/more");
  await page.waitForFunction(() => Object.values(localStorage).some((value) => value.includes("Dr. Alt")));
  await add("Dr. Neu");

  let letThrough;
  const gate = new Promise((resolve) => (letThrough = resolve));
  await page.route("**/api/**", (route) => gate.then(() => route.fallback()));
  await page.goto("/more/contacts");
  await expect(shown(page, "Dr. Alt")).toBeVisible();
  await expect(shown(page, "Dr. Neu")).toBeHidden();
  letThrough();
  await expect(shown(page, "Dr. Neu")).toBeVisible();
});

test("a new release is picked up by itself, but not from under a filled form", async ({ browser }, { outputDir }) => {
  const webDir = join(outputDir, "release");
  await cp(WEB_BUILD_DIR, webDir, { recursive: true, filter: (name) => !/\.(br|gz)$/.test(name) });
  const server = await startScratchServer({ webDir });
  const device = await deviceOf(browser, await server.listen(), (await server.foundGroup()).admin, INSTALLED);
  const rewrite = async (name, from, to) =>
    writeFile(join(webDir, name), (await readFile(join(webDir, name), "utf8")).replace(from, to));
  try {
    const page = await device.newPage();
    await page.goto("/more/settings/name");
    await installed(page);
    await field(page, "Dein Name").fill("Heinz");

    await rewrite("index.html", "<body>", '<body id="second-release">');
    await rewrite("service-worker.js", /(?<="index.html",revision:")/, "second");
    await page.evaluate(() => {
      setInterval(() => dispatchEvent(new Event("online")), 1_000);
      // Well past the moment at which an idle page reloads.
      return new Promise((resolve) =>
        navigator.serviceWorker.addEventListener("controllerchange", () => setTimeout(resolve, 1_500)),
      );
    });
    await expect(field(page, "Dein Name")).toHaveValue("Heinz");
    await button(page, "Speichern").click();
    await expect(page.locator("#second-release")).toBeVisible();
  } finally {
    await device.close();
    await server.close();
    await rm(webDir, { recursive: true });
  }
});

test.describe("after three weeks offline", () => {
  async function restartOffline(visit, demo) {
    const page = await visit(demo.admin, "/more", INSTALLED);
    await installed(page);
    for (const path of ["/news", "/facilities", "/events", "/board"]) {
      await page.waitForFunction((text) => Object.keys(localStorage).some((key) => key.includes(text)), `"${path}"`);
    }
    await page.context().setOffline(true);
    await page.clock.setSystemTime(Date.now() + 21 * DAY_MS + HOUR_MS);
    await page.reload();
    return page;
  }

  test("the offline bar shows the age of the cached data", async ({ demo, visit }) => {
    const page = await restartOffline(visit, demo);
    await expect(shown(page, "Offline · Stand: vor 21 Tagen")).toBeVisible();
  });

  // React logs a render error to the console, which fails the `visit` fixture.
  test("every screen opens without a crash", async ({ demo, visit }) => {
    const page = await restartOffline(visit, demo);
    await settled(page);
    for (const stop of stops.filter(({ as, act }) => (as === "admin" || as === "member") && !act)) {
      await navigateInApp(page, await pathOf(stop, demo));
      await expect(page.getByRole("main"), stop.name).toBeVisible();
    }
  });
});
