import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { routeName } from "@waidkreis/contracts/routes/route";
import { routeTable } from "@waidkreis/contracts/routes/table";
import { strFromU8, unzipSync } from "fflate";
import sharp from "sharp";
import { expect, test } from "vitest";
import { boardTeam, write } from "./support/board-team";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
const identity = { displayName: "Wendelin Quast", email: "wq1957@waidkreis.test" };
const { admin, author, reader } = await boardTeam(server, identity);
const secrets = [author.id, "Wendelin", "Quast", "wq1957"];

const signedPhoto = await sharp({ create: { width: 64, height: 48, channels: 3, background: "#2f5d3f" } })
  .withExif({ IFD0: { Artist: identity.displayName, Copyright: identity.email, ImageDescription: author.id } })
  .jpeg()
  .toBuffer();
const { key } = await author.call(mediaRoutes.upload, { file: { name: "Wendelin Quast.jpg", bytes: signedPhoto } });
const body = { kind: "experience", anonymous: true, body: "Eingeschlafen.", mediaKeys: [key] };
const post = await write(author, { ...body, contactEmail: identity.email, push: true });
const params = { id: post.id };

const textOf = (response) => `${JSON.stringify(response.headers)}${response.rawPayload.toString("latin1")}`;
const secretsIn = (text) => secrets.filter((secret) => text.includes(secret));

/** Every read that needs no input and mentions the post, so that a new list is searched without being named here. */
async function listsWithPost(person) {
  const answers = [];
  for (const route of routeTable.filter(({ method, params }) => method === "GET" && !params)) {
    answers.push([routeName(route), textOf(await person.attempt(route))]);
  }
  return answers.filter(([, text]) => text.includes(post.id));
}

test.each([
  ["a member", reader, ["GET /board", "GET /hidden"]],
  ["an admin", admin, ["GET /board", "GET /hidden", "GET /waiting"]],
])("no answer, file or notice tells %s who wrote an anonymous post", async (_, person, expectedLists) => {
  expect(secretsIn(signedPhoto.toString("latin1"))).toEqual(secrets);
  await server.jobsDone();
  const answers = await listsWithPost(person);
  for (const [route, input] of [
    [boardRoutes.list, { query: { kind: "experience" } }],
    [boardRoutes.get, { params }],
    [boardRoutes.update, { params, body: { body: "Wer war das?" } }],
    [boardRoutes.create, { body: { ...body, id: post.id } }],
    [mediaRoutes.read, { params: { key } }],
    [mediaRoutes.read, { params: { key }, query: { size: "thumbnail" } }],
    [moderationRoutes.complain, { body: { postId: post.id, reason: "offensive" } }],
    [moderationRoutes.hidePost, { params }],
    [noticeRoutes.list],
  ]) {
    const response = await person.attempt(route, input);
    if (route.method === "GET") expect(response.statusCode).toBe(200);
    answers.push([routeName(route), textOf(response)]);
  }
  answers.push(...(await listsWithPost(person)));

  expect(answers.map(([name]) => name)).toEqual(expect.arrayContaining(expectedLists));
  expect(answers.filter(([, text]) => secretsIn(text).length > 0)).toEqual([]);
});

test("the group's export holds the post and its picture, and names the author only in the list of members", async () => {
  const { "data.json": data, ...files } = unzipSync(await admin.call(groupRoutes.export));
  const { members, ...records } = JSON.parse(strFromU8(data));
  expect(members.map(({ id }) => id)).toContain(author.id);
  expect([records.boardPosts, Object.keys(files)]).toMatchObject([[{ id: post.id }], [`files/${key}.jpeg`]]);
  const pictures = Object.values(files).map((bytes) => strFromU8(bytes, true));
  expect(secretsIn(JSON.stringify([records, pictures]))).toEqual([]);
});

test("its author alone sees it as theirs, and cannot put their name to it later", async () => {
  const flags = [author, reader, admin].map(async (person) => (await person.call(boardRoutes.get, { params })).mine);
  expect(await Promise.all(flags)).toEqual([true, false, false]);
  expect(secretsIn(JSON.stringify(post))).toEqual([]);
  const refused = await author.attempt(boardRoutes.update, { params, body: { anonymous: false } });
  expect(refused.json().fields).toEqual({ anonymous: "unchangeable" });
});

test("an admin can still remove it", async () => {
  const { id } = await write(author, { ...body, mediaKeys: [] });
  await admin.call(boardRoutes.remove, { params: { id } });
  expect(await outcome(author.attempt(boardRoutes.get, { params: { id } }))).toBe("404 notFound");
});
