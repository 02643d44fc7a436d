import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { MEGABYTE } from "@waidkreis/contracts/rules/limits";
import { DAY_MS, iso } from "@waidkreis/contracts/rules/time";
import { upload, uploadDot } from "@waidkreis/dev/media/upload";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { afterEach, describe, expect, test } from "vitest";
import { sweepUploads } from "../src/core/jobs/media-jobs";
import { storedFiles } from "./support/stored-files";
import { outcome, testServer } from "./support/test-server";

const server = await testServer({ settings: { GROUP_STORAGE_GB: String(1 / 1024) } });
const { admin, addMember } = await server.foundGroup();
const member = await addMember();
afterEach(() => server.setClock());

const pdf = Buffer.from("%PDF-1.7\n0123456789");
const read = (reader, key, headers?) => reader.attempt(mediaRoutes.read, { params: { key }, headers });
const attach = (author, fileKey) => author.attempt(documentRoutes.create, { body: { title: "Satzung", fileKey } });
const sendPdf = (sender, bytes) =>
  sender.attempt(mediaRoutes.upload, { file: { name: "a.pdf", bytes: Buffer.concat([pdf], bytes) } });
const isStored = async (key) => (await storedFiles(server)).some((name) => name.startsWith(key));

async function attached(author, bytes?) {
  const key = await (bytes ? upload(author, bytes) : uploadDot(author));
  await attach(author, key);
  return key;
}

describe("who may", () => {
  test("an upload is its uploader's alone until it is attached, and then the group's", async () => {
    const key = await uploadDot(admin);
    expect([await outcome(read(admin, key)), await outcome(read(member, key))]).toEqual(["200", "404 notFound"]);
    await attach(admin, key);
    expect(await outcome(read(member, key))).toBe("200");
  });

  test("another group's member can neither read nor attach a key", async () => {
    const [key, outsider] = [await attached(admin), (await server.foundGroup()).admin];
    expect(await outcome(read(outsider, key))).toBe("404 notFound");
    expect(await outcome(attach(outsider, key))).toBe("404 mediaUnknown");
  });

  test("an admin cannot attach a member's upload", async () => {
    expect(await outcome(attach(admin, await uploadDot(member)))).toBe("404 mediaUnknown");
  });

  test("a pending member neither reads nor uploads, and an advertiser in the group reads nothing of it", async () => {
    const [key, pending] = [await attached(admin), await addMember({}, { status: "pending" })];
    expect(await outcome(read(pending, key))).toBe("403 mediaNotAllowed");
    expect(await outcome(sendPdf(pending, 100))).toBe("403 mediaNotAllowed");
    expect(await outcome(read(await addMember({}, { status: "active", role: "advertiser" }), key))).toBe(
      "404 notFound",
    );
  });

  test("the cookie reads files and cannot upload", async () => {
    const [cookie] = String((await member.attempt(accountRoutes.me)).headers["set-cookie"]).split(";");
    expect(await outcome(read(server.nobody, await attached(admin), { cookie }))).toBe("200");
    const input = { file: { name: "a.pdf", bytes: pdf }, headers: { cookie } };
    expect(await outcome(server.nobody.attempt(mediaRoutes.upload, input))).toBe("401 signedOut");
  });
});

describe("serving", async () => {
  const key = await attached(admin, pdf);

  test.each([
    ["bytes=9-11", 206, "bytes 9-11/19", "012"],
    ["bytes=16-", 206, "bytes 16-18/19", "789"],
    ["bytes=-2", 206, "bytes 17-18/19", "89"],
    ["bytes=18-500", 206, "bytes 18-18/19", "9"],
    ["bytes=5-2", 200, undefined, pdf.toString()],
    ["bytes=0-1,4-5", 200, undefined, pdf.toString()],
    ["bytes=19-", 416, "bytes */19", expect.stringContaining("rangeOutsideFile")],
  ])("the range %s is answered with %i", async (range, ...expected) => {
    const { statusCode, headers, body } = await read(member, key, { range });
    expect([statusCode, headers["content-range"], body]).toEqual(expected);
  });

  test("HEAD gives type and length without the file", async () => {
    const { headers, body } = await member.attempt({ ...mediaRoutes.read, method: "HEAD" }, { params: { key } });
    expect([headers["content-type"], String(headers["content-length"]), body]).toEqual(["application/pdf", "19", ""]);
  });

  test("only the reader's own cache may keep a file, and asking again costs no bytes", async () => {
    const { headers } = await read(member, key);
    expect(headers).toMatchObject({
      "cache-control": expect.stringMatching(/^private/),
      "x-content-type-options": "nosniff",
    });
    expect(await read(member, key, { "if-none-match": headers.etag })).toMatchObject({ statusCode: 304, body: "" });
  });
});

describe("storage limits", () => {
  test("racing uploads never pass the group's limit, and deleting makes room", async () => {
    const { admin } = await server.foundGroup();
    const answers = await Promise.all([1, 2, 3, 4].map(() => sendPdf(admin, 0.375 * MEGABYTE)));
    const accepted = answers.filter((answer) => answer.statusCode === 200);
    expect(accepted).toHaveLength(2);
    expect((await sendPdf(admin, 0.375 * MEGABYTE)).json().message).toBe("The storage limit of 1 MB is reached.");
    const { id } = (await attach(admin, accepted[0].json().key)).json();
    await admin.call(documentRoutes.remove, { params: { id } });
    expect(await outcome(sendPdf(admin, 0.375 * MEGABYTE))).toBe("200");
  });

  test("each advertiser has 50 MB of their own", async () => {
    const advertiser = await addMember({}, { status: "active", role: "advertiser" });
    for (const megabytes of [20, 20, 10]) expect(await outcome(sendPdf(advertiser, megabytes * MEGABYTE))).toBe("200");
    expect(await outcome(sendPdf(advertiser, 100))).toBe("413 storageFull");
    expect(await outcome(sendPdf(await server.addAdvertiser(), 100))).toBe("200");
  });
});

describe("files leave the store", () => {
  test("with their uploader while unattached, and a document outlives its uploader", async () => {
    const leaving = await addMember({}, { status: "active", role: "admin" });
    const [loose, kept] = [await uploadDot(leaving), await attached(leaving)];
    await leaving.call(accountRoutes.remove);
    expect(await isStored(loose)).toBe(false);
    expect(await outcome(read(member, kept))).toBe("200");
  });

  test("with their group", async () => {
    const { admin: founder } = await server.foundGroup();
    const [key, othersKey] = [await attached(founder), await attached(admin)];
    await founder.call(accountRoutes.remove);
    expect([await isStored(key), await isStored(othersKey)]).toEqual([false, true]);
  });

  test("after a week unattached, together with what a killed process left", async () => {
    const [loose, kept] = [await uploadDot(admin), await attached(admin)];
    await mkdir(join(server.context.settings.MEDIA_DIR, "upload-left"));
    const storedAfter = async (days) => {
      server.setClock(iso(Date.now() + days * DAY_MS));
      await sweepUploads.run(server.context);
      return [await isStored("upload-left"), await isStored(loose), await isStored(kept)];
    };
    expect(await storedAfter(0)).toEqual([true, true, true]);
    expect(await storedAfter(6.9)).toEqual([false, true, true]);
    expect(await storedAfter(7.1)).toEqual([false, false, true]);
    expect(await outcome(attach(admin, loose))).toBe("404 mediaUnknown");
  });
});
