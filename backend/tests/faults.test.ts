import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { contactRoutes } from "@waidkreis/contracts/routes/contacts";
import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import { scratchDatabase } from "@waidkreis/dev/server/databases";
import { Mailbox, secretsIn } from "@waidkreis/dev/server/mailbox";
import { createStage } from "@waidkreis/dev/server/stage";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { afterAll, expect, inject, onTestFinished, test, vi } from "vitest";
import { smtpMailer } from "../src/infrastructure/mail/smtp-mailer";
import { startSmtpInbox } from "./support/smtp-inbox";
import { outcome, testServer } from "./support/test-server";

/** A loopback TCP proxy to the test's database, which can drop and refuse connections. */
async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const sockets = new Set();
  let isDisconnected = false;
  const relay = createServer((near) => {
    if (isDisconnected) return near.destroy();
    const far = host.startsWith("/") ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const socket of [near, far]) sockets.add(socket.on("error", () => socket.destroy()));
    near.pipe(far).pipe(near);
  }).listen(0, "127.0.0.1");
  await once(relay, "listening");
  return {
    url: `postgres://${user}:${encodeURIComponent(password ?? "")}@127.0.0.1:${relay.address().port}/${database}`,
    disconnect() {
      isDisconnected = true;
      for (const socket of sockets) socket.destroy();
    },
    reconnect: () => void (isDisconnected = false),
    close: () => relay.close(),
  };
}

async function startServerBehindProxy(parts = {}) {
  const database = await scratchDatabase(inject("template"));
  const proxy = await startDatabaseProxy(database.url);
  const stage = await createStage(
    {
      DATABASE_URL: proxy.url,
      PUBLIC_URL: "http://localhost",
      MEDIA_DIR: server.context.settings.MEDIA_DIR,
      LOG_LEVEL: "silent",
    },
    parts,
  );
  onTestFinished(async () => {
    await stage.app.close();
    proxy.close();
    await database.drop();
  });
  return { stage, proxy, databaseUrl: database.url };
}

/** Starts a server whose sign-in mail job blocks until `finishSending` is called. */
async function startServerWithRunningJob() {
  let finishSending;
  const sending = new Promise((resolve) => (finishSending = resolve));
  const send = vi.fn(() => sending);
  const started = await startServerBehindProxy({ mailer: { send } });
  await started.stage.nobody.call(accountRoutes.requestLink, { body: { email: "anna@waidkreis.test" } });
  await expect.poll(() => send.mock.calls.length).toBe(1);
  return { ...started, send, finishSending };
}

test("a job that ends during a database outage runs again after the outage", async () => {
  const { proxy, send, finishSending } = await startServerWithRunningJob();

  proxy.disconnect();
  finishSending();
  await sleep(500);
  proxy.reconnect();

  await expect.poll(() => send.mock.calls.length).toBe(2);
});

test("shutdown stores the result of a running job", async () => {
  const { stage, databaseUrl, finishSending } = await startServerWithRunningJob();

  await Promise.all([stage.app.close(), sleep(500).then(finishSending)]);

  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client
    .query("select id from graphile_worker.jobs where attempts > 0")
    .finally(() => client.end());
  expect(rows).toEqual([]);
});

test("while the database is cut off the answer is 503, and afterwards requests and jobs run again with no restart", async () => {
  const { stage, proxy } = await startServerBehindProxy();
  const { admin } = await stage.foundGroup();
  const write = () => outcome(admin.attempt(contactRoutes.create, { body: { role: "Tierarzt", name: "Dr. Behn" } }));

  const underWay = Array.from({ length: 30 }, write);
  await Promise.race(underWay);
  proxy.disconnect();
  for (const answer of await Promise.all(underWay)) expect(["200", "503 unavailable"]).toContain(answer);
  expect(await write()).toBe("503 unavailable");
  expect(await outcome(stage.nobody.attempt(operationRoutes.health))).toBe("503 unavailable");
  expect(await outcome(stage.nobody.attempt(operationRoutes.alive))).toBe("200");

  proxy.reconnect();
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
