import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import { scratchDatabase } from "@waidkreis/dev/server/databases";
import { Mailbox, secretsIn } from "@waidkreis/dev/server/mailbox";
import { createStage } from "@waidkreis/dev/server/stage";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import pg from "pg";
import { afterAll, expect, inject, onTestFinished, test } from "vitest";
import { smtpMailer } from "../src/infrastructure/mail/smtp-mailer";
import { startSmtpInbox } from "./support/smtp-inbox";
import { outcome, testServer } from "./support/test-server";

/** A loopback relay to the test's database, whose cable can be pulled. */
async function cableTo(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const sockets = new Set();
  let pulled = false;
  const relay = createServer((near) => {
    if (pulled) return near.destroy();
    const far = host.startsWith("/") ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const socket of [near, far]) sockets.add(socket.on("error", () => socket.destroy()));
    near.pipe(far).pipe(near);
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  return {
    url: `postgres://${user}:${encodeURIComponent(password ?? "")}@127.0.0.1:${relay.address().port}/${database}`,
    pull() {
      pulled = true;
      for (const socket of sockets) socket.destroy();
    },
    plugIn: () => void (pulled = false),
    close: () => relay.close(),
  };
}

test("while the database is cut off the answer is 503, and afterwards requests and jobs run again with no restart", async () => {
  const database = await scratchDatabase(inject("template"));
  const cable = await cableTo(database.url);
  const stage = await createStage({
    DATABASE_URL: cable.url,
    PUBLIC_URL: "http://localhost",
    MEDIA_DIR: server.context.settings.MEDIA_DIR,
    LOG_LEVEL: "silent",
  });
  onTestFinished(async () => {
    await stage.app.close();
    cable.close();
    await database.drop();
  });
  const { admin } = await stage.foundGroup();
  const write = () => outcome(admin.attempt(contactRoutes.create, { body: { role: "Tierarzt", name: "Dr. Behn" } }));

  const underWay = Array.from({ length: 30 }, write);
  await Promise.race(underWay);
  cable.pull();
  for (const answer of await Promise.all(underWay)) expect(["200", "503 unavailable"]).toContain(answer);
  expect(await write()).toBe("503 unavailable");
  expect(await outcome(stage.nobody.attempt(operationRoutes.health))).toBe("503 unavailable");
  expect(await outcome(stage.nobody.attempt(operationRoutes.alive))).toBe("200");

  cable.plugIn();
  expect(await Promise.all(Array.from({ length: 30 }, write))).toEqual(Array(30).fill("200"));
  expect((await stage.signIn()).token).toBeTruthy();
});

const delivered = new Mailbox();
const smtp = await startSmtpInbox(delivered);
afterAll(() => void smtp.close());
const server = await testServer({
  mailer: smtpMailer(smtp.url, "post@waidkreis.test"),
  settings: { LOG_LEVEL: "silent" },
});

test("a sign-in mail waits out a dead SMTP server, with no secret in the queue", async () => {
  const queue = async () =>
    (await server.context.db.$client.query("select payload, last_error from graphile_worker._private_jobs")).rows;
  const email = "geduld@waidkreis.test";
  smtp.down = true;
  await server.nobody.call(accountRoutes.requestLink, { body: { email } });
  await expect
    .poll(queue)
    .toEqual([{ payload: { linkId: expect.any(String) }, last_error: expect.stringMatching(/^E[A-Z]+$/) }]);

  const mail = await delivered.after(email, async () => (smtp.down = false));
  expect(await outcome(server.nobody.attempt(accountRoutes.verify, { body: { token: secretsIn(mail).token } }))).toBe(
    "200",
  );
});
