import type { Browser, BrowserContext, BrowserContextOptions } from "@playwright/test";
import { accountRoutes } from "@waidkreis/contracts/routes/account";
import type { Person } from "@waidkreis/dev/server/people";

/** A German phone on which that person has signed in, or with none a new install. */
export async function deviceOf(
  browser: Browser,
  origin: string,
  person: Pick<Person, "attempt" | "token"> | undefined,
  options: BrowserContextOptions = {},
): Promise<BrowserContext> {
  const me = await person?.attempt(accountRoutes.me);
  const stored = person && me ? { "session-token": person.token, "session-user": me.body } : {};
  const context = await browser.newContext({
    baseURL: origin,
    locale: "de-DE",
    timezoneId: "Europe/Berlin",
    viewport: { width: 390, height: 844 },
    serviceWorkers: "block",
    storageState: {
      cookies: [],
      origins: [{ origin, localStorage: Object.entries(stored).map(([name, value]) => ({ name, value })) }],
    },
    ...options,
  });
  await context.addCookies(
    (me?.cookies ?? []).map(({ name, value, path }) => ({
      name,
      value,
      path: String(path),
      domain: new URL(origin).hostname,
      httpOnly: true,
    })),
  );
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
