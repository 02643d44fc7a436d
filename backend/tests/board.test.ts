import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { DAY_MS, iso, MINUTE_MS } from "@waidkreis/contracts/rules/time";
import { stillClip } from "@waidkreis/dev/media/clips";
import { upload, uploadDot } from "@waidkreis/dev/media/upload";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  boardTeam,
  idsOn,
  isStored,
  noticesAbout,
  OPPORTUNITY,
  SALE,
  sighting,
  VENISON,
  write,
} from "./support/board-team";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
const { admin, author, reader } = await boardTeam(server);
const problemsOf = async (body) => (await author.attempt(boardRoutes.create, { body })).json().fields;
const attemptOn = (person, route, { id }, body) => outcome(person.attempt(route, { params: { id }, body }));

describe("posts", () => {
  test("a segment pages newest first, without gaps or doubles among posts of the same instant", async () => {
    const { author } = await boardTeam(server);
    await write(author, sighting());
    server.setClock(iso(Date.now() - MINUTE_MS));
    const older = await Promise.all(Array.from({ length: 22 }, () => write(author, SALE)));
    server.setClock();
    const newest = await write(author, SALE);
    const first = await author.call(boardRoutes.list, { query: { kind: "sale" } });
    const second = await author.call(boardRoutes.list, { query: { kind: "sale", cursor: first.nextCursor } });
    expect([first.items.length, second.nextCursor]).toEqual([20, null]);
    expect([...first.items, ...second.items]).toEqual([newest, ...older.sort((a, b) => (a.id < b.id ? 1 : -1))]);
  });

  test("only its author edits a post, and an admin may also remove it", async () => {
    const post = await write(author, SALE);
    for (const other of [reader, admin]) {
      expect(await attemptOn(other, boardRoutes.update, post, { price: 1 })).toBe("403 notAuthor");
    }
    expect(await attemptOn(reader, boardRoutes.remove, post)).toBe("403 notAuthor");
    expect(await attemptOn(admin, boardRoutes.remove, post)).toBe("200");
  });

  test("marking an offer as done changes nothing else, and no address shows unasked", async () => {
    const post = await write(author, { ...SALE, price: 249.9, mediaKeys: [await uploadDot(author)] });
    await author.call(boardRoutes.update, { params: { id: post.id }, body: { done: true } });
    const seen = await reader.call(boardRoutes.get, { params: { id: post.id } });
    expect(seen).toEqual({ ...post, done: true, mine: false, authorName: "Wendelin Quast", contactEmail: "" });
    expect(await isStored(server, post.mediaKeys[0])).toBe(true);
  });

  test("an edit is checked together with what it leaves, and cannot change the kind", async () => {
    const params = { id: (await write(author, { ...VENISON, push: false })).id };
    const fieldsOf = async (body) => (await author.attempt(boardRoutes.update, { params, body })).json().fields;
    expect(await fieldsOf({ cut: "" })).toEqual({ cut: "required" });
    expect(await fieldsOf({ kind: "sale" })).toEqual({ kind: "unchangeable" });
    expect(await fieldsOf({ cut: "", wholeCarcass: true })).toBeUndefined();
  });

  test("a deleted post leaves lists, map, inbox and file store, and a late retry does not bring it back", async () => {
    const bodies = [];
    for (const body of [sighting(), VENISON]) {
      bodies.push({ ...body, id: randomUUID(), mediaKeys: [await uploadDot(author)] });
    }
    const [seen, offered] = await Promise.all(bodies.map((body) => write(author, body)));
    const traces = async () => [
      (await idsOn(reader)).includes(seen.id),
      (await idsOn(reader, boardRoutes.list, { kind: "venison" })).includes(offered.id),
      (await idsOn(reader, boardRoutes.sightings)).includes(seen.id),
      (await noticesAbout(server, reader, offered)).length > 0,
      await isStored(server, seen.mediaKeys[0]),
    ];
    expect(await traces()).not.toContain(false);

    for (const body of bodies) {
      await author.call(boardRoutes.remove, { params: { id: body.id } });
      expect(await outcome(author.attempt(boardRoutes.create, { body }))).toBe("404 deletedSince");
    }
    expect(await traces()).not.toContain(true);
  });
});

describe("sightings", () => {
  test("the count lies between 1 and 500, and the time not in the future", async () => {
    expect(await problemsOf(sighting({ count: 0 }))).toEqual({ count: "tooSmall:1" });
    expect(await problemsOf(sighting({ count: 501 }))).toEqual({ count: "tooLarge:500" });
    const inMinutes = (minutes) => iso(Date.now() + minutes * MINUTE_MS);
    expect(await problemsOf(sighting({ sightedAt: inMinutes(10) }))).toEqual({ sightedAt: "inFuture" });
    expect(await problemsOf(sighting({ count: 500, sightedAt: inMinutes(4) }))).toBeUndefined();
  });

  test("the point decides whether it was in the territory, unless the member says otherwise", async () => {
    const bodies = [sighting(), sighting({ lat: 53 }), sighting({ inTerritory: false })];
    const posts = await Promise.all(bodies.map((body) => write(author, body)));
    expect(posts.map(({ inTerritory }) => inTerritory)).toEqual([true, false, false]);
  });

  test("moving the point recomputes whether it was in the territory", async () => {
    const { id } = await write(author, sighting());
    const moved = await author.call(boardRoutes.update, { params: { id }, body: { lat: 53 } });
    expect(moved.inTerritory).toBe(false);
  });

  test("the map's 30 days run from the sighting, not from the post", async () => {
    const { author } = await boardTeam(server);
    const daysAgo = (days) => write(author, sighting({ sightedAt: iso(Date.now() - days * DAY_MS) }));
    const [recent] = await Promise.all([daysAgo(29.9), daysAgo(30.1)]);
    expect(await idsOn(author, boardRoutes.sightings)).toEqual([recent.id]);
  });
});

describe("venison", () => {
  test("a push reaches those who follow the topic, once, however often the post is sent or edited", async () => {
    const body = { ...VENISON, id: randomUUID() };
    const [post, repeat] = await Promise.all([write(author, body), write(author, body)]);
    expect(repeat).toEqual(post);
    await author.call(boardRoutes.update, { params: { id: post.id }, body });
    expect(await noticesAbout(server, reader, post)).toMatchObject([
      { topic: "venison", title: "Rehwild · Rücken · 1,8 kg" },
    ]);
    expect(await noticesAbout(server, admin, post)).toEqual([]);
  });

  test("nothing is pushed without the flag, or for another kind", async () => {
    for (const body of [
      { ...VENISON, push: undefined },
      { ...SALE, push: true },
    ]) {
      expect(await noticesAbout(server, reader, await write(author, body))).toEqual([]);
    }
  });
});

describe("reels", () => {
  const postReel = (videoId) => author.attempt(boardRoutes.create, { body: { kind: "reel", videoId } });

  test("the server takes a reel of 60 s, and refuses one of 61 s as a new post and as an edit", async () => {
    const [fits, tooLong] = [await upload(author, await stillClip(60)), await upload(author, await stillClip(61))];
    const reel = (await postReel(fits)).json();
    expect((await postReel(tooLong)).json()).toMatchObject({ code: "videoTooLong", details: { seconds: 60 } });
    expect(await attemptOn(author, boardRoutes.update, reel, { videoId: tooLong })).toMatch(/videoTooLong/);
    expect((await reader.call(boardRoutes.list, { query: { kind: "reel" } })).items).toMatchObject([{ videoId: fits }]);
  });

  test("a picture is no reel, and a clip cannot pass as another post's picture", async () => {
    expect(await outcome(postReel(await uploadDot(author)))).toBe("400 mediaWrongKind");
    const body = { ...SALE, mediaKeys: [await upload(author, await stillClip(61))] };
    expect(await outcome(author.attempt(boardRoutes.create, { body }))).toBe("400 mediaWrongKind");
  });
});

describe("the register", () => {
  const entryOf = async (person) => (await person.call(boardRoutes.register)).items[0];
  const decide = (admin, { id }, approved) =>
    admin.call(boardRoutes.decideEntry, { params: { id }, body: { approved } });

  test("an opportunity and its picture are for author and admins alone until the entry is approved", async () => {
    const { admin, author, reader } = await boardTeam(server);
    const key = await uploadDot(author);
    const post = await write(author, { ...OPPORTUNITY, status: "published", mediaKeys: [key] });
    const seenBy = async (person) => [
      await idsOn(person),
      await attemptOn(person, boardRoutes.get, post),
      await outcome(person.attempt(mediaRoutes.read, { params: { key } })),
    ];
    expect(post.status).toBe("pending");
    expect(await seenBy(reader)).toEqual([[], "404 notFound", "404 notFound"]);
    for (const person of [author, admin]) expect(await seenBy(person)).toEqual([[post.id], "200", "200"]);

    const entry = await entryOf(author);
    expect(entry).toMatchObject({ approved: false, pendingPosts: 1 });
    expect(await entryOf(reader)).toBeUndefined();
    await Promise.all([decide(admin, entry, true), decide(admin, entry, true)]);
    expect(await seenBy(reader)).toEqual([[post.id], "200", "200"]);
    expect(await noticesAbout(server, author, entry)).toMatchObject([{ alert: false }]);
    expect((await write(author, OPPORTUNITY)).status).toBe("published");
  });

  test("no post that races the approval is left pending", async () => {
    const { admin, author, reader } = await boardTeam(server);
    const entry = await author.call(boardRoutes.joinRegister);
    const posting = () => Array.from({ length: 6 }, () => write(author, OPPORTUNITY));
    await Promise.all([...posting(), decide(admin, entry, true), ...posting()]);
    expect(await idsOn(reader)).toHaveLength(12);
  });

  test("joining twice keeps one entry, and its approval", async () => {
    const entry = await author.call(boardRoutes.joinRegister);
    const approved = await decide(admin, entry, true);
    expect(await author.call(boardRoutes.joinRegister, { body: { id: randomUUID() } })).toEqual(approved);
  });

  test("taking an approval back holds the posts again, and the member may ask anew", async () => {
    const { admin, author, reader } = await boardTeam(server);
    await write(author, OPPORTUNITY);
    const entry = await decide(admin, await entryOf(author), true);
    expect(await decide(admin, entry, false)).toMatchObject({ approved: false, declined: true, pendingPosts: 1 });
    expect(await idsOn(reader)).toEqual([]);
    expect(await author.call(boardRoutes.joinRegister)).toMatchObject({ approved: false, declined: false });
    expect(await outcome(admin.attempt(boardRoutes.joinRegister, { body: { id: entry.id } }))).toBe("409 idTaken");
  });
});
