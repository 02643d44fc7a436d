import type { Page } from "@playwright/test";
import type { Demo } from "@waidkreis/dev/demo/demo";
import type { Person } from "@waidkreis/dev/server/people";

/** One view of the demo group, for the screenshots and for the checks that every screen must pass. */
export interface Stop {
  name: string;
  /** A "founder" is the admin of a group that is still empty. */
  as: "admin" | "member" | "pending" | "advertiser" | "founder" | "newcomer" | "nobody";
  path: string | ((demo: Demo) => Promise<string>);
  /** Leads on to a state that has no URL. It stores nothing, and must work in both languages. */
  act?(page: Page): Promise<unknown>;
}

export async function visitorOf({ as }: Pick<Stop, "as">, demo: Demo): Promise<Person | undefined> {
  if (as === "nobody") return undefined;
  if (as === "newcomer") return demo.server.signIn();
  return as === "founder"
    ? (await demo.server.foundGroup({ name: "Jagdgemeinschaft Hohenbostel-Wietzendorf und Umgebung" })).admin
    : demo[as];
}

export async function pathOf({ path }: Stop, demo: Demo): Promise<string> {
  return typeof path === "string" ? path : path(demo);
}

/** Waits until a screen is there, with its data, fonts and pictures. */
export async function settled(page: Page): Promise<void> {
  await page.getByRole("main").first().waitFor();
  await page
    .getByRole("progressbar", { name: /^(Wird geladen|Loading)/ })
    .first()
    .waitFor({ state: "hidden" });
  await page.evaluate(() => document.fonts.ready);
}

export async function arriveAt(page: Page, stop: Stop, demo: Demo): Promise<void> {
  await page.goto(await pathOf(stop, demo));
  await settled(page);
  await stop.act?.(page);
}

/** Navigates through the History API, which is faster than reloading the bundle. */
export async function navigateInApp(page: Page, path: string): Promise<void> {
  await page.evaluate(async (url) => {
    history.pushState(null, "", url);
    dispatchEvent(new PopStateEvent("popstate"));
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  }, path);
  await settled(page);
}
