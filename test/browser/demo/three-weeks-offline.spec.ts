import { DAY_MS, HOUR_MS } from "@waidkreis/contracts/rules/time";
import { navigateInApp, pathOf, settled } from "../../tour/stop";
import { stops } from "../../tour/stops";
import { expect, installed, INSTALLED, shown, test } from "../fixtures";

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
