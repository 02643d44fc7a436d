import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { randomUUID } from "node:crypto";
import { answer, button, expect, field, openTab, requestMail, shown, signInByLink, test } from "./fixtures";

const newAddress = () => `${randomUUID()}@waidkreis.test`;

test("acceptance check 1: a new user signs in by link, enters an invite code and lands on News as pending", async ({
  server,
  visit,
}) => {
  const { group, admin } = await server.foundGroup();
  const page = await visit(undefined);
  await signInByLink(page, server, newAddress());
  await field(page, "Dein Name").fill("Lena Cordes");
  await field(page, "Einladungscode").fill("AAAA-AAAA");
  await button(page, "Gruppe beitreten").click();
  await expect(page.getByRole("alert")).toContainText("Diesen Einladungscode gibt es nicht");
  await field(page, "Einladungscode").fill(group.inviteCode.toLowerCase());
  await button(page, "Gruppe beitreten").click();

  await expect(page.getByRole("tab", { name: "Aktuelles", selected: true })).toBeVisible();
  await expect(shown(page, "Wartet auf Freischaltung")).toBeVisible();

  const adminPage = await visit(admin, "/more/members");
  await button(adminPage.getByRole("group", { name: "Lena Cordes" }), "Freischalten").click();
  await expect(shown(page, "Wartet auf Freischaltung")).toBeHidden();
});

test("an invitation link fills in the code, and the mailed code signs in", async ({ server, visit }) => {
  const { group } = await server.foundGroup();
  const page = await visit(undefined, `/join#code=${group.inviteCode}`);
  const { code } = await requestMail(page, server, newAddress());
  await field(page, "Code aus der E-Mail").fill(code);
  await button(page, "Anmelden").click();
  await expect(field(page, "Einladungscode")).toHaveValue(group.inviteCode.replace(/..../, "$&-"));
});

test("the mailed code can still be entered after a reload", async ({ server, visit }) => {
  const page = await visit(undefined);
  const email = newAddress();
  const { code } = await requestMail(page, server, email);
  await expect(field(page, "Code aus der E-Mail")).toBeVisible();
  await page.reload();
  await field(page, "Code aus der E-Mail").fill(code);
  await button(page, "Anmelden").click();
  await expect(shown(page, `Du bist als ${email} angemeldet.`)).toBeVisible();
});

test("a user whose join request is declined is told so", async ({ server, visit }) => {
  const { group, admin } = await server.foundGroup();
  const applicant = await server.signIn();
  await applicant.call(groupRoutes.join, { body: { displayName: "Lena Cordes", groupId: group.id } });
  const page = await visit(applicant);
  await admin.call(memberRoutes.decline, { params: { id: applicant.id } });
  await expect(shown(page, `Deine Anfrage bei „${group.name}“ wurde abgelehnt`)).toBeVisible();
});

test("a blocked member is signed out, told why, and keeps none of the group's data", async ({ server, visit }) => {
  const { admin, addMember } = await server.foundGroup();
  const member = await addMember();
  const page = await visit(member, "/more");
  await expect(shown(page, member.email)).toBeVisible();
  await page.goto("about:blank");
  await admin.call(memberRoutes.update, { params: { id: member.id }, body: { status: "blocked" } });
  await page.goto("/more");
  await expect(shown(page, "Dein Konto ist gesperrt")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => /^(cache|session)/.test(key))))
    .toEqual([]);
});

test("leaving a filled form asks first, by the app's arrow and by the browser's", async ({ server, visit }) => {
  const page = await visit((await server.foundGroup()).admin, "/more");
  await button(page, "Einstellungen").click();
  await button(page, /^Namen ändern/).click();
  await field(page, "Dein Name").fill("Heinz");

  await page.goBack();
  await answer(page, "Weiter bearbeiten");
  await expect(field(page, "Dein Name")).toHaveValue("Heinz");
  await expect(page).toHaveURL("/more/settings/name");

  await button(page, "Zurück").click();
  await answer(page, "Verwerfen");
  await expect(page).toHaveURL("/more/settings");
  await page.goBack();
  await expect(page).toHaveURL("/more");
});

test("an invalid field is named and a double tap saves once", async ({ server, visit }) => {
  const page = await visit((await server.foundGroup()).admin, "/more/settings/group");
  const saves = [];
  page.on("request", (request) => request.method() === "PATCH" && saves.push(request.postDataJSON().name));
  await field(page, "Name der Gruppe").fill(" ");
  await button(page, "Speichern").click();
  await expect(page.getByRole("alert")).toHaveText("Bitte ausfüllen.");
  await field(page, "Name der Gruppe").fill("Hegering Südheide");
  await button(page, "Speichern").dblclick();
  await expect(shown(page, "Hegering Südheide")).toBeVisible();
  expect(saves).toEqual(["Hegering Südheide"]);
});

test("the language stays chosen after a restart, and signing out leads to sign-in", async ({ server, visit }) => {
  const page = await visit((await server.foundGroup()).admin, "/more/settings");
  await page.getByRole("radio", { name: "English" }).click();
  await page.goto("/");
  await openTab(page, "More");
  await button(page, "Settings").click();
  await button(page, /^Sign out/).click();
  await answer(page, "Sign out");
  await expect(button(page, "Send sign-in link")).toBeVisible();
});
