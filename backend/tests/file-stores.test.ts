import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { afterAll, describe, expect, test } from "vitest";
import { openFileStore } from "../src/infrastructure/files/open-file-store";
import { inWorkFolder } from "../src/infrastructure/files/work-folder";
import { s3StandIn } from "./support/s3-stand-in";

const MEDIA_DIR = await mkdtemp(join(tmpdir(), "waidkreis-store-"));
afterAll(() => rm(MEDIA_DIR, { recursive: true }));
const s3Url = process.env.TEST_S3_URL || (await s3StandIn());
const open = (S3_URL?) => openFileStore({ MEDIA_DIR, S3_URL, S3_REGION: "us-east-1" });
const bytes = randomBytes(300_000);

async function put(store, name = randomUUID()) {
  await inWorkFolder(MEDIA_DIR, async (folder) => {
    await writeFile(join(folder, "file"), bytes);
    await store.put(name, join(folder, "file"));
  });
  return name;
}

describe.each([
  ["the folder", await open()],
  ["an S3-compatible store", await open(s3Url)],
])("%s", (_, store) => {
  test("gives back the bytes that were put", async () => {
    expect((await buffer(await store.read(await put(store)))).equals(bytes)).toBe(true);
  });

  test("reads a range with both ends included", async () => {
    const name = await put(store);
    expect(await buffer(await store.read(name, { start: 10, end: 19 }))).toEqual(bytes.subarray(10, 20));
    expect(await buffer(await store.read(name, { start: 299_999, end: 299_999 }))).toEqual(bytes.subarray(-1));
  });

  test("no longer has a removed file, keeps the others, and lets it be removed again", async () => {
    const [gone, kept] = [await put(store), await put(store)];
    await store.remove(gone);
    await store.remove(gone);
    await expect(store.read(gone)).rejects.toThrow();
    expect(await buffer(await store.read(kept))).toHaveLength(bytes.length);
  });

  test("stores nothing when the put fails", async () => {
    const name = randomUUID();
    await expect(store.put(name, join(MEDIA_DIR, "missing"))).rejects.toThrow();
    await expect(store.read(name)).rejects.toThrow();
  });
});

test("an S3-compatible store that refuses the key fails the put with its status", async () => {
  const name = randomUUID();
  const stranger = Object.assign(new URL(s3Url), { username: "stranger" });
  await expect(put(await open(stranger.href), name)).rejects.toMatchObject({ code: "S3_403" });
  await expect((await open(s3Url)).read(name)).rejects.toMatchObject({ code: "S3_404" });
});
