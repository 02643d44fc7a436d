import { waitIfNearMidnight } from "@waidkreis/backend/tests/support/midnight";
import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { button, expect, test } from "./fixtures";

const push = (admin, title) => admin.call(newsRoutes.create, { body: { title, pushed: true } });
const banner = (page) => page.getByRole("status").getByRole("button", { name: /^Neuer Beitrag/i });
const heading = (page, name) => page.getByRole("heading", { name });

test("a push shows a banner that opens the post, and the day's fourth only raises the badge", async ({
  server,
  visit,
}) => {
  const { admin, addMember } = await server.foundGroup();
  const page = await visit(await addMember(), "/more");
  await button(page, "Mitteilungen (1)").click();
  await expect(button(page, /^Du bist freigeschaltet Hegering Eichengrund Neu/)).toBeVisible();
  await button(page, "Zurück").click();
  await expect(button(page, "Mitteilungen")).toBeVisible();

  await waitIfNearMidnight();
  await push(admin, "Mahd am Montag");
  await banner(page).click();
  await expect(heading(page, "Mahd am Montag")).toBeVisible();
  await button(page, "Zurück").click();
  await expect(button(page, "Mitteilungen")).toBeVisible();

  for (const title of ["Zweiter", "Dritter"]) {
    await push(admin, title);
    await expect(banner(page)).toContainText(title);
  }
  await button(page, "Mitteilung ausblenden").click();
  await push(admin, "Vierter");
  await expect(button(page, "Mitteilungen (3)")).toBeVisible();
  expect(await banner(page).count()).toBe(0);
  await button(page, "Mitteilungen (3)").click();
  await button(page, /Vierter/).click();
  await expect(heading(page, "Vierter")).toBeVisible();
});

test("an admin hears of a request to join, also after losing the connection", async ({ server, visit }) => {
  const { admin, addMember } = await server.foundGroup();
  const page = await visit(admin, "about:blank");
  await page.route("**/api/notices/unread*", (route) => route.abort(), { times: 1 });
  await Promise.all([page.waitForEvent("requestfailed"), page.goto("/more")]);
  await addMember({ displayName: "Lena Cordes" }, { status: "pending" });
  await button(page, "Mitteilungen (1)").click();
  await button(page, /^Bittet um Aufnahme Lena Cordes/).click();
  await expect(button(page, "Freischalten")).toBeVisible();
});

test("a new member is offered e-mails once, opens a mailed post from cold, and stops the mails", async ({
  server,
  visit,
}) => {
  const { admin, addMember } = await server.foundGroup();
  const member = await addMember();
  const wantsMails = async () => (await member.call(accountRoutes.me)).mailAlerts;
  const page = await visit(member, "/news");
  await button(page, "Ja, gern").click();
  await expect(button(page, "Ja, gern")).toBeHidden();
  await page.goto("about:blank");

  await waitIfNearMidnight();
  const { text } = await server.mailbox.after(member.email, () => push(admin, "Mahd am Montag"));
  const [postLink, stopLink] = text.match(/http\S+/g);
  await page.goto(postLink);
  await expect(heading(page, "Mahd am Montag")).toBeVisible();

  const stranger = await visit(undefined, stopLink);
  await expect(button(stranger, "E-Mails abbestellen")).toBeVisible();
  expect(await wantsMails()).toBe(true);
  await button(stranger, "E-Mails abbestellen").click();
  await expect(heading(stranger, "E-Mails abbestellt")).toBeVisible();
  expect(await wantsMails()).toBe(false);

  await page.goto("/news");
  await expect(button(page, /^Heute Mahd am Montag/i)).toBeVisible();
  await expect(button(page, "Ja, gern")).toBeHidden();
});
