import type { Browser, BrowserContext, BrowserContextOptions } from "@playwright/test";
import { accountRoutes } from "@waidkreis/contracts/routes/account";
import type { Person } from "@waidkreis/dev/server/people";

type SignedInUser = Pick<Person, "attempt" | "token">;

async function storeSession(context: BrowserContext, origin: string, user: SignedInUser): Promise<void> {
  const { body, cookies } = await user.attempt(accountRoutes.me);
  const domain = new URL(origin).hostname;
  await context.addCookies(
    cookies.map(({ name, value, path }) => ({ name, value, domain, path: String(path), httpOnly: true })),
  );
  // The `storageState` option would start an extra renderer process for each context.
  await context.addInitScript(
    ({ appOrigin, entries }) => {
      if (location.origin !== appOrigin || localStorage.getItem("test-initialized")) return;
      Object.assign(localStorage, entries, { "test-initialized": "true" });
    },
    { appOrigin: origin, entries: { "session-token": user.token, "session-user": body } },
  );
}

/** A German phone on which that person has signed in, or with none a new install. */
export async function deviceOf(
  browser: Browser,
  origin: string,
  person: SignedInUser | undefined,
  options: BrowserContextOptions = {},
): Promise<BrowserContext> {
  const context = await browser.newContext({
    baseURL: origin,
    locale: "de-DE",
    timezoneId: "Europe/Berlin",
    viewport: { width: 390, height: 844 },
    serviceWorkers: "block",
    ...options,
  });
  if (person) await storeSession(context, origin, person);
  return context;
}

// The browser's own lines about a refused or failed request, and Playwright's about the worker.
const IGNORED_CONSOLE_MESSAGE = /^Failed to load resource|blocked by Playwright/;
const EXTERNAL_URL = /^https?:\/\/(?!127\.0\.0\.1:)/;

/** Appends the app's console output, uncaught errors and requests to external hosts to `errors`. */
export function watchConsole(context: BrowserContext, errors: string[]): void {
  context.on("weberror", (error) => errors.push(error.error().stack ?? String(error.error())));
  context.on("console", (message) => {
    if (!IGNORED_CONSOLE_MESSAGE.test(message.text())) errors.push(message.text());
  });
  context.on("request", (request) => {
    if (EXTERNAL_URL.test(request.url())) errors.push(`Unexpected external request: ${request.url()}`);
  });
}
