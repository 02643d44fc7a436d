import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import { sql } from "drizzle-orm";
import { strFromU8, unzipSync } from "fflate";
import { randomUUID } from "node:crypto";
import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { loggableError } from "../src/infrastructure/loggable-error";
import { LEGAL_TEMPLATES_DIR } from "../src/paths";
import { readSettings } from "../src/settings";
import { furnishedGroup } from "./support/furnished-group";
import { testServer } from "./support/test-server";

const folder = await mkdtemp(join(tmpdir(), "waidkreis-operator-"));
afterAll(() => rm(folder, { recursive: true }));
await cp(LEGAL_TEMPLATES_DIR, folder, { recursive: true, filter: (name) => !name.endsWith(".en.md") });
await writeFile(join(folder, "imprint.de.md"), "\ufeff# Anbieter\r\nHegering Südheide\r\nCelle\r\n\r\n\r\nVR 123\r\n");
await writeFile(join(folder, "index.html"), "<title>Waidkreis</title>");

const FINGERPRINT = Array(32).fill("AB").join(":");
const server = await testServer({
  webDir: folder,
  settings: {
    LEGAL_DIR: folder,
    TRUSTED_PROXIES: "127.0.0.9",
    APP_ID: "de.hegering.app",
    APPLE_TEAM_ID: "A1B2C3D4E5",
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
    RATE_LIMIT_PER_MINUTE: "200",
  },
});
const get = (url) => server.app.inject(url);

describe("settings", () => {
  const required = {
    DATABASE_URL: "postgres:///waidkreis",
    PUBLIC_URL: "https://jagd.test/",
    SMTP_URL: "smtp://localhost:25",
    MAIL_FROM: "post@jagd.test",
  };

  test.each(Object.keys(required))("a missing %s is named", (name) => {
    expect(() => readSettings({ ...required, [name]: "" })).toThrow(`${name} is not set.`);
  });

  test.each([...Object.keys(required), "PORT", "GROUP_FOUNDERS", "RATE_LIMIT_PER_MINUTE", "TRUSTED_PROXIES", "S3_URL"])(
    "a malformed %s is named in one line",
    (name) => {
      expect(() => readSettings({ ...required, [name]: "Unsinn" })).toThrow(new RegExp(`^${name} must .*$`));
    },
  );

  test.each(["https://s3.waidkreis.test/media", "https://key:secret@s3.waidkreis.test"])(
    "S3_URL %s is rejected because it lacks credentials or a bucket",
    (S3_URL) => {
      expect(() => readSettings({ ...required, S3_URL })).toThrow("S3_URL must look like");
    },
  );
});

describe("the web app", () => {
  test("any screen's URL gets the app, under a policy that lets no other script run", async () => {
    const { body, headers } = await get("/map/facilities/1");
    expect(body).toBe("<title>Waidkreis</title>");
    expect(headers["content-security-policy"]).toContain("script-src 'self';");
    expect(headers["content-security-policy"]).not.toContain("google");
    expect((await get("/api/unknown")).json().code).toBe("notFound");
  });

  test("the app-link files come from the settings", async () => {
    const [apple] = (await get("/.well-known/apple-app-site-association")).json().applinks.details;
    expect(apple).toEqual({
      appIDs: ["A1B2C3D4E5.de.hegering.app"],
      components: expect.arrayContaining([{ "/": "/sign-in*" }]),
    });
    expect((await get("/.well-known/assetlinks.json")).json()[0].target).toMatchObject({
      package_name: "de.hegering.app",
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });

  test("the operator's imprint reads before sign-in, as Windows saved it, and in German if there is no other", async () => {
    const { blocks } = await server.nobody.call(operationRoutes.legal, {
      params: { page: "imprint" },
      query: { language: "en" },
    });
    expect(blocks).toEqual([
      { heading: true, text: "Anbieter" },
      { heading: false, text: "Hegering Südheide\nCelle" },
      { heading: false, text: "VR 123" },
    ]);
  });
});

test("an unchanged read answers 304, and a changed one the new data", async () => {
  const { admin, addMember } = await server.foundGroup();
  const headers = { "if-none-match": (await admin.attempt(memberRoutes.list)).headers.etag };
  expect(await admin.attempt(memberRoutes.list, { headers })).toMatchObject({ statusCode: 304, body: "" });
  await addMember();
  expect((await admin.attempt(memberRoutes.list, { headers })).json().items).toHaveLength(2);
});

describe("rate limits", () => {
  test("one user's flood does not touch another", async () => {
    const [eager, calm] = [await server.signIn(), await server.signIn()];
    for (let count = 0; count < 200; count++) await eager.call(operationRoutes.config);
    const refused = await eager.attempt(accountRoutes.me);
    expect([refused.statusCode, refused.json().message]).toEqual([429, "At most 200 requests in a minute."]);
    expect((await calm.attempt(accountRoutes.me)).statusCode).toBe(200);
  });

  test("sign-in mails count against the address that a trusted proxy names, and against anyone else's own", async () => {
    const ask = async (remoteAddress, forwardedFor) =>
      (
        await server.app.inject({
          method: "POST",
          url: "/api/auth/link",
          payload: { email: `${randomUUID()}@waidkreis.test` },
          remoteAddress,
          headers: { "x-forwarded-for": forwardedFor },
        })
      ).statusCode;
    for (let count = 0; count < 300; count++) expect(await ask("127.0.0.9", "127.0.1.1")).toBe(200);
    expect(await ask("127.0.0.9", "127.0.1.1")).toBe(429);
    expect(await ask("127.0.0.9", "127.0.1.2")).toBe(200);
    expect(await ask("127.0.1.1", "127.0.1.3")).toBe(429);
  });
});

test("a logged database error holds none of the statement's values", async () => {
  const error = await server.context.db
    .execute(sql`select ${"anna@waidkreis.test\n    at 52.95"}::int`)
    .catch((failure) => failure);
  expect(loggableError(error).message).toBe("22P02");
  expect(JSON.stringify(loggableError(error))).not.toMatch(/anna|52\.95/);
});

describe("downloads of one's data", async () => {
  const { team, member } = await furnishedGroup(server);
  const stranger = (await server.foundGroup()).admin;

  async function download(person, route) {
    const { "data.json": json, ...files } = unzipSync(await person.call(route));
    return { text: strFromU8(json), data: JSON.parse(strFromU8(json)), files };
  }

  test("an admin gets the group's records with their files, and nothing of another group", async () => {
    const { data, files } = await download(team.admin, groupRoutes.export);
    for (const kind of [
      "members",
      "territories",
      "facilities",
      "reservations",
      "harvestReports",
      "newsPosts",
      "events",
      "contacts",
      "boardPosts",
    ])
      expect(data[kind], kind).not.toEqual([]);
    expect(Object.keys(files)).toContainEqual(expect.stringContaining(data.documents[0].fileKey));
    expect((await download(stranger, groupRoutes.export)).text).not.toContain(team.group.id);
  });

  test("a member gets their own records only", async () => {
    const { data, text } = await download(member, accountRoutes.export);
    expect(data.account.email).toBe(member.email);
    expect(text).not.toContain(team.admin.email);
    expect(data.newsPosts).toEqual([]);
    expect((await download(team.admin, accountRoutes.export)).data.newsPosts).not.toEqual([]);
  });
});
