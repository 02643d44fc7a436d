import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { stillClip } from "@waidkreis/dev/media/clips";
import { drawPicture } from "@waidkreis/dev/media/pictures";
import { upload } from "@waidkreis/dev/media/upload";
import { readdir } from "node:fs/promises";
import sharp from "sharp";
import { attach } from "./attach";
import { button, expect, field, INSTALLED, installed, shown, test } from "./fixtures";

const posts = async (person) => (await person.call(newsRoutes.list)).items;
const stored = (person, key, size = "full") => person.call(mediaRoutes.read, { params: { key }, query: { size } });
const shownWidth = (scope) =>
  scope
    .locator("img")
    .last()
    .evaluate((image) => image.naturalWidth);

test("the app is closed in the middle of an upload: the post resumes, and never appears without its photo", async ({
  server,
  visit,
}) => {
  const { admin } = await server.foundGroup();
  const unfinished = async () =>
    (await readdir(server.context.settings.MEDIA_DIR)).filter((name) => name.startsWith("upload-"));
  const sideways = await sharp(await drawPicture("hide"))
    .resize(2400)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const page = await visit(admin, "/news/posts/write");
  await field(page, "Überschrift").fill("Die neue Kanzel steht");
  await attach(page, { name: "IMG_0815.JPG", mimeType: "image/jpeg", buffer: sideways });
  await expect.poll(() => shownWidth(page.getByRole("img", { name: "IMG_0815.JPG" }))).toBe(1250);

  const network = await page.context().newCDPSession(page);
  await network.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 4_000,
  });
  await button(page, "Veröffentlichen").click();
  await expect.poll(unfinished).toHaveLength(1);
  // Closing the page first would lift the throttle and let the rest through.
  await network.send("Network.emulateNetworkConditions", {
    offline: true,
    latency: 0,
    downloadThroughput: 0,
    uploadThroughput: 0,
  });
  await page.close();
  await expect.poll(unfinished).toEqual([]);
  expect(await posts(admin)).toEqual([]);

  const reopened = await page.context().newPage();
  await reopened.goto("/news");
  await expect.poll(() => posts(admin)).not.toEqual([]);
  const items = await posts(admin);
  expect(items).toMatchObject([{ title: "Die neue Kanzel steht", attachments: [{ kind: "image" }] }]);
  expect(await sharp(await stored(admin, items[0].attachments[0].key)).metadata()).toMatchObject({
    width: 1250,
    height: 2000,
  });
});

test("a clip is compressed, gets its poster and plays, while unusable files are named and left out", async ({
  server,
  visit,
}) => {
  const { admin } = await server.foundGroup();
  const heavy = await stillClip(2, { framesPerSecond: 3, padding: 300_000 });
  const page = await visit(admin, "/news/posts/write");
  await field(page, "Überschrift").fill("Abendansitz");
  await attach(
    page,
    { name: "ansitz.mp4", mimeType: "video/mp4", buffer: heavy },
    { name: "lang.mp4", mimeType: "video/mp4", buffer: await stillClip(310, { framesPerSecond: 0.1 }) },
    { name: "seite.jpg", mimeType: "image/jpeg", buffer: Buffer.from("<!doctype html>") },
  );
  await expect(page.getByRole("alert")).toContainText(/lang\.mp4.*300 Sekunden.*seite\.jpg.*beschädigt/s);
  await button(page, "Veröffentlichen").click();
  await expect.poll(() => posts(admin)).toMatchObject([{ attachments: [{ kind: "video" }] }]);

  const [{ id, attachments }] = await posts(admin);
  const encodes = await page.evaluate(
    async () => (await VideoEncoder.isConfigSupported({ codec: "avc1.64001f", width: 540, height: 960 })).supported,
  );
  expect((await stored(admin, attachments[0].key)).length < heavy.length / 2).toBe(encodes);
  expect(await sharp(await stored(admin, attachments[0].key, "thumbnail")).metadata()).toMatchObject({ height: 900 });
  await page.goto(`/news/posts/${id}`);
  await button(page, "Video abspielen").click();
  await expect.poll(() => page.locator("video").evaluate((video) => video.currentTime)).toBeGreaterThan(0);
});

test("photos zoom and turn, read offline once seen, and leave the device of a blocked member", async ({
  server,
  visit,
}) => {
  const { admin, addMember } = await server.foundGroup();
  const member = await addMember();
  const photo = async (motif) => ({ key: await upload(admin, await drawPicture(motif)), kind: "image", name: motif });
  const body = { title: "Bilder vom Wochenende", attachments: [await photo("gear"), await photo("venison")] };
  const { id } = await admin.call(newsRoutes.create, { body });
  const page = await visit(member, `/news/posts/${id}`, INSTALLED);
  await expect.poll(() => shownWidth(button(page, "Foto groß ansehen"))).toBe(1600);
  await expect.poll(() => shownWidth(page.getByRole("radio", { name: "Foto 2 von 2" }))).toBe(900);
  await installed(page);
  await page.context().setOffline(true);
  await (await page.context().newCDPSession(page)).send("Network.clearBrowserCache");
  await page.reload();

  await button(page, "Foto groß ansehen").click();
  const first = page.getByRole("img", { name: "Foto 1 von 2" });
  await expect.poll(() => shownWidth(first)).toBe(1600);
  await button(page, "Vergrößern").click();
  await expect.poll(async () => (await first.boundingBox()).width).toBe(390 * 1.5);
  await button(page, "Verkleinern").click();
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 410, { steps: 3 });
  await page.mouse.up();
  await expect.poll(() => shownWidth(page.getByRole("img", { name: "Foto 2 von 2" }))).toBe(900);
  await page.goBack();
  await expect(button(page, "Vergrößern")).toBeHidden();

  const countCopies = () =>
    page.evaluate(async () => {
      const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      return done((await done(indexedDB.open("waidkreis-copies"))).transaction("files").objectStore("files").count());
    });
  expect(await countCopies()).toBe(3);
  await admin.call(memberRoutes.update, { params: { id: member.id }, body: { status: "blocked" } });
  await page.context().setOffline(false);
  await expect(shown(page, "Dein Konto ist gesperrt")).toBeVisible();
  await expect.poll(countCopies).toBe(0);
});
