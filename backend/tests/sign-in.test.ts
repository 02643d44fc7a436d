import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { callerFor } from "@waidkreis/dev/server/caller";
import { secretsIn } from "@waidkreis/dev/server/mailbox";
import { afterEach, expect, test } from "vitest";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
const { nobody, mailbox } = server;
afterEach(() => server.setClock());

const requestLink = (email) => nobody.attempt(accountRoutes.requestLink, { body: { email } });
const mailedSecrets = async (email, typed = email) => secretsIn(await mailbox.after(email, () => requestLink(typed)));
const verify = (body) => outcome(nobody.attempt(accountRoutes.verify, { body }));

test("a link signs in once, however the address was typed", async () => {
  const { link, token } = await mailedSecrets("anna@waidkreis.test", "  Anna@Waidkreis.TEST ");
  expect(link).toBe(`http://localhost/sign-in#token=${token}`);
  const outcomes = await Promise.all([verify({ token }), verify({ token }), verify({ token })]);
  expect(outcomes.sort()).toEqual(["200", "401 linkSpent", "401 linkSpent"]);
});

test("the code signs in when typed with a space, and spends the link too", async () => {
  const email = "bernd@waidkreis.test";
  const { token, code } = await mailedSecrets(email);
  expect(await verify({ email, code: `${code.slice(0, 4)} ${code.slice(4)}` })).toBe("200");
  expect(await verify({ token })).toBe("401 linkSpent");
});

test.each([
  [4, "200"],
  [5, "401 codeWrong"],
])("after %i wrong codes the right one answers %s", async (tries, expected) => {
  const email = `tries-${tries}@waidkreis.test`;
  const { code } = await mailedSecrets(email);
  const wrong = code === "00000000" ? "11111111" : "00000000";
  await Promise.all(Array.from({ length: tries }, () => verify({ email, code: wrong })));
  expect(await verify({ email, code })).toBe(expected);
});

test("link and code expire after 15 minutes", async () => {
  const email = "late@waidkreis.test";
  server.setClock("2027-05-01T10:00:00Z");
  const { token, code } = await mailedSecrets(email);
  server.setClock("2027-05-01T10:15:01Z");
  expect([await verify({ token }), await verify({ email, code })]).toEqual(["401 linkSpent", "401 codeWrong"]);
});

test("an address gets five unused mails, also when requests race", async () => {
  const outcomes = await Promise.all(Array.from({ length: 9 }, () => outcome(requestLink("eager@waidkreis.test"))));
  expect(outcomes.sort()).toEqual([...Array(5).fill("200"), ...Array(4).fill("429 tooManyMails")]);
});

test("the database holds neither link, code nor session in clear", async () => {
  const { token, code } = await mailedSecrets("secret@waidkreis.test");
  const person = await server.signIn();
  const { rows } = await server.context.db.$client.query(
    "select l::text from sign_in_links l union all select s::text from sessions s",
  );
  for (const secret of [token, code, person.token]) expect(JSON.stringify(rows)).not.toContain(secret);
});

test("a session lasts 180 days from its last use", async () => {
  server.setClock("2027-01-01T00:00:00Z");
  const person = await server.signIn();
  const readAt = (instant) => {
    server.setClock(instant);
    return outcome(person.attempt(accountRoutes.me));
  };
  expect(await readAt("2027-06-01T00:00:00Z")).toBe("200");
  expect(await readAt("2027-11-01T00:00:00Z")).toBe("200");
  expect(await readAt("2028-05-01T00:00:00Z")).toBe("401 signedOut");
});

test("signing out ends that session and no other", async () => {
  const [phone, desk] = [await server.signIn("two@waidkreis.test"), await server.signIn("two@waidkreis.test")];
  await phone.call(accountRoutes.signOut);
  expect(await outcome(phone.attempt(accountRoutes.me))).toBe("401 signedOut");
  expect(await outcome(desk.attempt(accountRoutes.me))).toBe("200");
});

test("the media cookie opens nothing else, as a cookie or as a token", async () => {
  const person = await server.signIn();
  const [cookie] = (await person.attempt(accountRoutes.me)).cookies;
  expect(cookie).toMatchObject({ httpOnly: true, path: "/api/media", sameSite: "Strict" });
  const headers = { cookie: `${cookie.name}=${cookie.value}` };
  expect(await outcome(nobody.attempt(accountRoutes.me, { headers }))).toBe("401 signedOut");
  expect(await outcome(callerFor(server, cookie.value).attempt(accountRoutes.me))).toBe("401 signedOut");
});

test("concurrent requests each resolve their own session", async () => {
  const [first, second] = [await server.signIn(), await server.signIn()];
  const tokens = [first.token, "unknown-token", second.token, first.token];
  const responses = await Promise.all(
    tokens.map((token) => server.nobody.attempt(accountRoutes.me, { headers: { authorization: `Bearer ${token}` } })),
  );
  expect(responses.map((response) => response.json().id)).toEqual([first.id, undefined, second.id, first.id]);
});
