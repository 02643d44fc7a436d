import { chromium, type BrowserContextOptions } from "@playwright/test";
import { WEB_BUILD_DIR } from "@waidkreis/backend/src/paths";
import { seedDemo } from "@waidkreis/dev/demo/seed";
import { startScratchServer } from "@waidkreis/dev/server/scratch-server";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { chromiumOptions } from "../support/chromium";
import { deviceOf, watchConsole } from "../support/device";
import { arriveAt, visitorOf } from "./stop";
import { stops } from "./stops";

const VIEWS: Record<string, BrowserContextOptions> = {
  light: {},
  dark: { colorScheme: "dark" },
  narrow: { colorScheme: "dark", viewport: { width: 320, height: 844 } },
  tall: { viewport: { width: 390, height: 1700 } },
  desk: { locale: "en-GB", viewport: { width: 1280, height: 844 } },
};

const { values } = parseArgs({
  options: {
    only: { type: "string", default: "." },
    views: { type: "string", default: "light,narrow,desk" },
    out: { type: "string", default: "test-results/tour" },
  },
});

const server = await startScratchServer({ webDir: WEB_BUILD_DIR, settings: { RATE_LIMIT_PER_MINUTE: "100000" } });
const browser = await chromium.launch(chromiumOptions());
const complaints: string[] = [];
try {
  const origin = await server.listen();
  const demo = await seedDemo(server);
  for (const stop of stops.filter(({ name }) => new RegExp(values.only).test(name))) {
    for (const view of values.views.split(",")) {
      const device = await deviceOf(browser, origin, await visitorOf(stop, demo), VIEWS[view]);
      watchConsole(device, complaints);
      const page = await device.newPage();
      page.setDefaultTimeout(15_000);
      await arriveAt(page, stop, demo).catch((error: Error) => complaints.push(`${stop.name}: ${error.message}`));
      // Pictures and dialogs fade in.
      await page.waitForTimeout(700);
      await page.screenshot({ path: join(values.out, `${stop.name}.${view}.png`) });
      await device.close();
    }
  }
} finally {
  await browser.close();
  await server.close();
}
for (const complaint of new Set(complaints)) console.error(complaint);
process.exitCode = complaints.length > 0 ? 1 : 0;
