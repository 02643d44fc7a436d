import { test as base, expect } from "@playwright/test";
import { WEB_BUILD_DIR } from "@waidkreis/backend/src/paths";
import { seedDemo } from "@waidkreis/dev/demo/seed";
import { secretsIn } from "@waidkreis/dev/server/mailbox";
import { startScratchServer } from "@waidkreis/dev/server/scratch-server";
import { deviceOf, watchConsole } from "../support/device";

export { expect };

export const test = base.extend({
  /** The real backend, serving the production web build. Each test founds its own group on it. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const server = await startScratchServer({ webDir: WEB_BUILD_DIR, settings: { RATE_LIMIT_PER_MINUTE: "100000" } });
      const origin = await server.listen();
      await provide({ ...server, origin });
      await server.close();
    },
    { scope: "worker" },
  ],

  /** The demo group, for tests that change nothing in it. */
  demo: [async ({ server }, provide) => provide(await seedDemo(server)), { scope: "worker" }],

  /** Opens a path on a new device of that person. Anything on its console fails the test. */
  visit: async ({ browser, server }, provide) => {
    const devices = [];
    const complaints = [];
    await provide(async (person, path = "/", options = {}) => {
      const device = await deviceOf(browser, server.origin, person, options);
      devices.push(device);
      watchConsole(device, complaints);
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(complaints).toEqual([]);
  },
});

/** Options for `visit`, for a test that reloads without a connection. */
export const INSTALLED = { serviceWorkers: "allow" };

/** Waits until the service worker holds the whole app. */
export function installed(page) {
  return page.waitForFunction(() => navigator.serviceWorker.controller);
}

export function button(scope, name) {
  return scope.getByRole("button", { name, exact: typeof name === "string" });
}

/** Text on the screen in front. Screens further back stay in the page, hidden. */
export function shown(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function field(scope, name) {
  return scope.getByRole("textbox", { name, exact: true });
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export function answer(page, name) {
  return button(page.getByRole("dialog"), name).click();
}

/** Asks for the sign-in mail on the sign-in screen, and yields its link and code. */
export async function requestMail(page, server, email) {
  await field(page, "E-Mail-Adresse").fill(email);
  return secretsIn(await server.mailbox.after(email, () => button(page, "Anmeldelink senden").click()));
}

export async function signInByLink(page, server, email) {
  await page.goto((await requestMail(page, server, email)).link);
  await button(page, "Jetzt anmelden").click();
  await expect(button(page, "Jetzt anmelden")).toBeHidden();
}
