import { scratchDatabase } from "@waidkreis/dev/server/databases";
import { Mailbox, secretsIn } from "@waidkreis/dev/server/mailbox";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";
import { afterAll, expect, test } from "vitest";
import { startProcess } from "./support/backend-process";
import { startSmtpInbox } from "./support/smtp-inbox";

const database = await scratchDatabase();
const mailbox = new Mailbox();
const smtp = await startSmtpInbox(mailbox);
const settings = {
  DATABASE_URL: database.url,
  PUBLIC_URL: "http://localhost",
  SMTP_URL: smtp.url,
  MAIL_FROM: "post@waidkreis.test",
  MEDIA_DIR: await mkdtemp(join(tmpdir(), "waidkreis-media-")),
  GROUP_FOUNDERS: "*",
};
afterAll(async () => {
  smtp.close();
  await database.drop();
  await rm(settings.MEDIA_DIR, { recursive: true });
});

async function call({ url }, method, path, body, token) {
  const headers = { ...(body && { "content-type": "application/json" }), authorization: `Bearer ${token}` };
  const response = await fetch(`${url}/api${path}`, {
    method,
    headers,
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(15_000),
  });
  return { status: response.status, body: await response.json() };
}

async function foundGroup(backend, email) {
  const mail = await mailbox.after(email, () => call(backend, "POST", "/auth/link", { email }));
  const { token } = (await call(backend, "POST", "/auth/verify", { token: secretsIn(mail).token })).body;
  const founded = await call(
    backend,
    "POST",
    "/groups",
    { displayName: "Karl", name: "Revier Moorkamp", type: "district" },
    token,
  );
  expect(founded.status).toBe(200);
  return token;
}

test("a missing setting stops the start with one line", async () => {
  await expect(startProcess({ ...settings, SMTP_URL: "" })).rejects.toThrow(/^SMTP_URL is not set\.\n$/);
});

test("two processes migrate an empty database together, a first user founds a group, and both end cleanly with nothing private in their logs", async () => {
  const backends = await Promise.all([startProcess({ ...settings, LOG_LEVEL: "debug" }), startProcess(settings)]);
  const token = await foundGroup(backends[0], "erster@waidkreis.test");
  await call(
    backends[0],
    "POST",
    "/facilities?lat=52.95123",
    { type: "trap", name: "Falle", lat: 52.95123, lng: 10.2 },
    token,
  );
  expect((await call(backends[1], "GET", "/me", undefined, token)).body.role).toBe("admin");

  expect(await Promise.all(backends.map((backend) => backend.stop()))).toEqual([0, 0]);
  expect(backends[0].log()).toContain('"route":"/api/facilities"');
  for (const secret of [token, "erster@", "52.95123"]) expect(backends[0].log()).not.toContain(secret);
});

test("the built backend parses an imported file in its worker thread", async () => {
  const backend = await startProcess(settings);
  const token = await foundGroup(backend, "import@waidkreis.test");
  const body = new FormData();
  body.append("file", new Blob(["Name;E-Mail\nVoß;voss@waidkreis.test"]), "members.csv");
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${backend.url}/api/imports/members`, { method: "POST", headers, body });
  expect(await response.json()).toMatchObject({ items: [{ name: "Voß", email: "voss@waidkreis.test" }] });
  expect(await backend.stop()).toBe(0);
});

test(
  "killed 20 times under retrying clients, the backend keeps every acknowledged report once and exceeds no target",
  { timeout: 300_000 },
  async () => {
    const TARGET = 40;
    let backend = await startProcess(settings);
    const token = await foundGroup(backend, "zaeh@waidkreis.test");
    const line = { species: "roeDeer", ageClass: "kid" };
    await call(backend, "PUT", "/harvest/targets", { ...line, season: "2025/26", target: TARGET }, token);

    const verdicts = new Map();
    let killing = true;
    async function client(category) {
      while (killing && verdicts.size < 5_000) {
        const report = { ...line, id: randomUUID(), category, sex: "f", at: "2025-10-01T18:00:00Z" };
        for (let tries = 0; tries < 1_000 && !verdicts.has(report.id); tries++) {
          const answer = await call(backend, "POST", "/harvest/reports", report, token).catch(() => setTimeout(50));
          if (answer) verdicts.set(report.id, answer.status);
        }
      }
    }
    const clients = ["shot", "shot", "shot", "fallen", "fallen", "wolfKill"].map(client);
    for (let kills = 0; kills < 20; kills++) {
      const before = verdicts.size;
      await expect.poll(() => verdicts.size, { interval: 2 }).toBeGreaterThan(before + 6);
      await backend.stop("SIGKILL");
      backend = await startProcess(settings);
    }
    killing = false;
    await Promise.all(clients);

    const stored = [];
    for (let cursor = ""; cursor !== null;) {
      const { body } = await call(
        backend,
        "GET",
        `/harvest/reports?season=2025/26${cursor && `&cursor=${cursor}`}`,
        undefined,
        token,
      );
      stored.push(...body.items);
      cursor = body.nextCursor;
    }
    const overview = await call(backend, "GET", "/harvest/overview?season=2025/26", undefined, token);
    await backend.stop();

    expect(new Set(verdicts.values())).toEqual(new Set([200, 409]));
    expect(stored.map(({ id }) => id).sort()).toEqual(
      [...verdicts.keys()].filter((id) => verdicts.get(id) === 200).sort(),
    );
    expect(stored.filter(({ category }) => category === "shot")).toHaveLength(TARGET);
    expect(overview.body.items).toMatchObject([{ shot: TARGET }]);
  },
);
