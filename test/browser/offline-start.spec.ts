import { WEB_BUILD_DIR } from "@waidkreis/backend/src/paths";
import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { startScratchServer } from "@waidkreis/dev/server/scratch-server";
import { cp, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { deviceOf } from "../support/device";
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
