import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { LIMITS, MEGABYTE } from "@waidkreis/contracts/rules/limits";
import { readClip, stillClip } from "@waidkreis/dev/media/clips";
import { seeded } from "@waidkreis/dev/media/landscape";
import { drawPicture } from "@waidkreis/dev/media/pictures";
import { upload } from "@waidkreis/dev/media/upload";
import { ALL_FORMATS, BufferSource, Input } from "mediabunny";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { storedFiles } from "./support/stored-files";
import { outcome, testServer } from "./support/test-server";

const server = await testServer({ settings: { LOG_LEVEL: "silent" } });
const address = await server.listen();
const { admin } = await server.foundGroup();
const photo = await drawPicture("roeDeer");
const clip = await readClip("boar");

const send = (bytes, name = "Heinrichs Bock.jpg") => admin.call(mediaRoutes.upload, { file: { name, bytes } });
const read = (key, size = "full") => admin.attempt(mediaRoutes.read, { params: { key }, query: { size } });
const bytesOf = async (key, size?) => (await read(key, size)).rawPayload;
const openVideo = (bytes) => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
const plain = (width, height, background = "red") => sharp({ create: { width, height, channels: 4, background } });
const pdfOf = (bytes) => Buffer.concat([Buffer.from("%PDF-1.7\n")], bytes);

describe("pictures", () => {
  test("a photo with GPS tags comes back without them, upright and within 2,000 px", async () => {
    const tagged = await plain(3000, 1500)
      .composite([{ input: await plain(1500, 1500, "blue").png().toBuffer(), gravity: "east" }])
      .withExif({ IFD0: { Artist: "Heinrich Brandt" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 51/1 0/1" } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Heinrich Brandt</x:xmpmeta>')
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await sharp(tagged).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });
    const { key, ...facts } = await send(tagged);
    expect(facts).toMatchObject({ kind: "image", contentType: "image/jpeg", width: 1000, height: 2000 });

    for (const size of ["full", "thumbnail"]) {
      const { rawPayload, headers } = await read(key, size);
      const { exif, xmp, orientation, width, height } = await sharp(rawPayload).metadata();
      expect([exif, xmp, orientation, height / width]).toEqual([undefined, undefined, undefined, 2]);
      const [red, , blue] = await sharp(rawPayload)
        .extract({ left: width - 9, top: 9, width: 1, height: 1 })
        .raw()
        .toBuffer();
      expect(red - blue).toBeGreaterThan(200);
      expect(JSON.stringify(headers) + rawPayload.toString("latin1")).not.toMatch(new RegExp(`Heinrich|${admin.id}`));
    }
  });

  test("the type comes from the bytes, and a small picture is not enlarged", async () => {
    expect(await send(await plain(40, 30).png().toBuffer(), "scan.pdf")).toMatchObject({
      contentType: "image/png",
      width: 40,
    });
    expect(await send(await plain(40, 30).webp().toBuffer())).toMatchObject({ contentType: "image/webp", height: 30 });
  });

  test("a screenshot whose metadata fills the first kilobytes is still a PNG", async () => {
    const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${photo.toString("base64", 0, 20_000)}</x:xmpmeta>`;
    expect(await send(await plain(40, 30).withXmp(xmp).png().toBuffer())).toMatchObject({ contentType: "image/png" });
  });

  test("the feed's picture of a photo full of noise stays under 60 KB", async () => {
    const chance = seeded("noise");
    const noise = Uint8Array.from({ length: 900 * 900 * 3 }, () => chance() * 256);
    const { key } = await send(
      await sharp(noise, { raw: { width: 900, height: 900, channels: 3 } })
        .jpeg()
        .toBuffer(),
    );
    const thumbnail = await bytesOf(key, "thumbnail");
    expect(thumbnail.length).toBeLessThan(60_000);
    expect((await sharp(thumbnail).metadata()).width).toBeGreaterThan(320);
  });
});

describe("videos", () => {
  test("a video with a position comes back without it, and upright", async () => {
    const tags = { artist: "Heinrich Brandt", raw: { "©xyz": "+52.8500+010.0300/" } };
    const tagged = await stillClip(3, { tags, rotation: 90 });
    expect(tagged.toString("latin1")).toMatch(/\+52\.85/);
    const { key, ...facts } = await send(tagged);
    expect(facts).toMatchObject({ kind: "video", contentType: "video/mp4", width: 960, height: 540, seconds: 3 });
    const stored = await bytesOf(key);
    expect(stored.toString("latin1")).not.toMatch(/\+52\.85|Heinrich/);
    expect(await (await openVideo(stored).getPrimaryVideoTrack()).getRotation()).toBe(90);
  });

  test("a video keeps every frame and its sound, and its poster is its thumbnail", async () => {
    const key = await upload(admin, clip.video, clip.poster);
    const stored = openVideo(await bytesOf(key));
    expect((await (await stored.getPrimaryVideoTrack()).computePacketStats()).packetCount).toBe(144);
    expect(await (await stored.getPrimaryAudioTrack()).computeDuration()).toBeCloseTo(6, 0);
    const { width, height } = await sharp(await bytesOf(key, "thumbnail")).metadata();
    expect(width / height).toBeCloseTo(9 / 16);
  });

  test("five minutes are accepted, and without a poster there is still a thumbnail", async () => {
    const { key } = await send(await stillClip(300, { framesPerSecond: 0.1 }));
    expect((await read(key, "thumbnail")).headers["content-type"]).toBe("image/webp");
  });
});

async function pixelBomb() {
  const png = await plain(8, 8).png().toBuffer();
  png.writeUInt32BE(30_000, 16);
  png.writeUInt32BE(30_000, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe("refusals", () => {
  test.each([
    ["a renamed HTML file", "415 mediaTypeRefused", () => "<!doctype html><script>alert(1)</script>"],
    ["an SVG", "415 mediaTypeRefused", () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ["an empty file", "415 mediaTypeRefused", () => ""],
    ["a PDF one byte over 20 MB", "413 tooLarge", () => pdfOf(LIMITS.fileBytes + 1)],
    ["a truncated JPEG", "400 mediaDamaged", () => photo.subarray(0, photo.length / 2)],
    ["a truncated PNG", "400 mediaDamaged", async () => (await sharp(photo).png().toBuffer()).subarray(0, 50_000)],
    ["a pixel bomb", "413 tooManyPixels", pixelBomb],
    ["a truncated video", "400 mediaDamaged", () => clip.video.subarray(0, clip.video.length * 0.6)],
    ["a video's first bytes", "400 mediaDamaged", () => clip.video.subarray(0, 200)],
    [
      "a video in an unknown codec",
      "415 videoCodecRefused",
      () => Buffer.from(clip.video.toString("latin1").replaceAll("avc1", "mp4v"), "latin1"),
    ],
    ["a video of 301 s", "413 videoTooLong", () => stillClip(301)],
  ])("%s gets %s and leaves no file", async (_, refusal, make) => {
    const before = await storedFiles(server);
    const file = { name: "foto.jpg", bytes: await make() };
    expect(await outcome(admin.attempt(mediaRoutes.upload, { file }))).toBe(refusal);
    expect(await storedFiles(server)).toEqual(before);
  });

  test("a PDF of exactly 20 MB is accepted", async () => {
    expect(await send(pdfOf(LIMITS.fileBytes))).toMatchObject({ kind: "pdf", sizeBytes: LIMITS.fileBytes });
  });

  test("a request without the field `file` is told so", async () => {
    const misnamed = new FormData();
    misnamed.append("photo", new Blob([photo]), "foto.jpg");
    for (const body of [misnamed, {}])
      expect((await admin.attempt(mediaRoutes.upload, { body })).json().fields).toEqual({ file: "required" });
  });
});

/** Sends the start of an upload that announces `length` bytes, and leaves the connection open. */
function beginUpload(start, length) {
  const headers = {
    authorization: `Bearer ${admin.token}`,
    "content-type": "multipart/form-data; boundary=edge",
    "content-length": length,
  };
  const sending = request(`${address}/api/media`, { method: "POST", headers }).on("error", () => undefined);
  sending.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="clip.mp4"\r\n\r\n');
  sending.write(start);
  const answer = new Promise((resolve) => sending.on("response", (response) => resolve(json(response))));
  return { answer, cut: () => sending.destroy() };
}

describe("over the network", () => {
  test.each([
    ["its announced size", () => clip.video, 600, { code: "tooLarge", message: "The limit is 500 MB." }],
    ["its first bytes", () => "<html>".repeat(2_000), 400, { code: "mediaTypeRefused" }],
    ["its size so far", () => pdfOf(21 * MEGABYTE), 400, { code: "tooLarge", message: "The limit is 20 MB." }],
  ])("an upload that %s rules out is refused before the rest is sent", async (_, start, megabytes, refusal) => {
    const { answer, cut } = beginUpload(start(), megabytes * MEGABYTE);
    expect(await answer).toMatchObject(refusal);
    cut();
  });

  test("an upload that is cut off leaves no half file", async () => {
    const before = await storedFiles(server);
    const { cut } = beginUpload(pdfOf(MEGABYTE), 5 * MEGABYTE);
    await expect.poll(() => storedFiles(server)).toHaveLength(before.length + 1);
    cut();
    await expect.poll(() => storedFiles(server)).toEqual(before);
  });

  test("a store that refuses a write gives 503, keeps no part of the upload, and works again afterwards", async () => {
    const before = await storedFiles(server);
    const { put } = server.context.files;
    vi.spyOn(server.context.files, "put").mockImplementationOnce(put).mockRejectedValueOnce(new Error("refused"));
    const file = { name: "foto.jpg", bytes: photo };
    expect(await outcome(admin.attempt(mediaRoutes.upload, { file }))).toBe("503 fileStoreDown");
    expect(await storedFiles(server)).toEqual(before);
    expect(await outcome(admin.attempt(mediaRoutes.upload, { file }))).toBe("200");
  });
});
