import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { uploadDot } from "@waidkreis/dev/media/upload";
import { randomUUID } from "node:crypto";
import { afterEach, expect, test } from "vitest";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
afterEach(() => server.setClock());

const publish = (admin, body) => admin.call(newsRoutes.create, { body: { title: "Kitzrettung", ...body } });
const download = (person, key) => outcome(person.attempt(mediaRoutes.read, { params: { key } }));

test("a title alone makes a post, and the server sets group and author", async () => {
  const { admin, group } = await server.foundGroup();
  expect(await publish(admin, { authorId: randomUUID(), groupId: randomUUID() })).toMatchObject({
    groupId: group.id,
    authorId: admin.id,
    authorName: "Heinrich Brandt",
    body: "",
    attachments: [],
    pinned: false,
    pushed: false,
  });
});

test("the feed gives pinned posts, then the newest, each once across pages, also when times are equal", async () => {
  const { admin } = await server.foundGroup();
  const start = Date.now();
  for (let n = 0; n < 45; n++) {
    server.setClock(new Date(start + Math.floor(n / 6) * 1000).toISOString());
    await publish(admin, { pinned: n % 2 === 0 });
  }
  const pages = [await admin.call(newsRoutes.list)];
  while (pages.at(-1).nextCursor)
    pages.push(await admin.call(newsRoutes.list, { query: { cursor: pages.at(-1).nextCursor } }));
  const posts = pages.flatMap(({ items }) => items);
  const places = posts.map(({ pinned, createdAt }) => `${Number(pinned)} ${createdAt}`);
  expect(pages.map(({ items }) => items.length)).toEqual([20, 20, 5]);
  expect(new Set(posts.map(({ id }) => id)).size).toBe(45);
  expect(places).toEqual(places.toSorted().reverse());
});

test("an attachment's kind comes from the file, and the same file counts once", async () => {
  const { admin } = await server.foundGroup();
  const claimed = { key: await uploadDot(admin), kind: "pdf", name: "Wiese.jpg" };
  const { attachments } = await publish(admin, { attachments: [claimed, claimed] });
  expect(attachments).toMatchObject([{ ...claimed, kind: "image" }]);
});

test("an eleventh attachment is refused by name, and an unknown one stores nothing", async () => {
  const { admin } = await server.foundGroup();
  const attachments = Array.from({ length: 11 }, () => ({ key: randomUUID() }));
  const attempt = (files) => admin.attempt(newsRoutes.create, { body: { title: "Bilder", attachments: files } });
  expect((await attempt(attachments)).json().fields).toEqual({ attachments: "tooMany:10" });
  expect(await outcome(attempt(attachments.slice(1)))).toBe("404 mediaUnknown");
  expect((await admin.call(newsRoutes.list)).items).toEqual([]);
});

test("another admin pins a post, and its text, files and author stay", async () => {
  const { admin, addMember } = await server.foundGroup();
  const deputy = await addMember({}, { status: "active", role: "admin" });
  const post = await publish(admin, { body: "Um 4 Uhr", attachments: [{ key: await uploadDot(admin) }] });
  const pinned = await deputy.call(newsRoutes.update, { params: { id: post.id }, body: { pinned: true } });
  expect(pinned).toEqual({ ...post, pinned: true });
});

test("a file goes when an edit drops it, and the rest go with the post", async () => {
  const { admin, addMember } = await server.foundGroup();
  const member = await addMember();
  const [kept, dropped] = [await uploadDot(admin), await uploadDot(admin)];
  const { id } = await publish(admin, { attachments: [{ key: kept }, { key: dropped }] });
  await admin.call(newsRoutes.update, { params: { id }, body: { attachments: [{ key: kept }] } });
  expect([await download(member, kept), await download(member, dropped)]).toEqual(["200", "404 notFound"]);
  await admin.call(newsRoutes.remove, { params: { id } });
  expect(await download(admin, kept)).toBe("404 notFound");
});

test("a repeat gets the first post, and does not bring a deleted one back", async () => {
  const { admin } = await server.foundGroup();
  const body = { id: randomUUID(), title: "Kitzrettung" };
  const [first, second] = await Promise.all([publish(admin, body), publish(admin, body)]);
  expect(second).toEqual(first);
  await admin.call(newsRoutes.remove, { params: { id: body.id } });
  expect(await outcome(admin.attempt(newsRoutes.create, { body }))).toBe("404 deletedSince");
});
