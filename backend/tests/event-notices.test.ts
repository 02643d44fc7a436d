import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { expect, test } from "vitest";
import { testServer } from "./support/test-server";

const server = await testServer();
const { admin, addMember } = await server.foundGroup();
const NEW_START = "2090-07-04T18:00:00.000Z";

async function createEventWithReply(answer, year = 2090) {
  const body = { title: "Versammlung", start: `${year}-07-04T17:00:00Z`, end: `${year}-07-04T20:00:00Z` };
  const params = { id: (await admin.call(eventRoutes.create, { body })).id };
  const member = await addMember();
  await member.call(eventRoutes.reply, { params, body: { answer } });
  return { member, params };
}

async function listEventNotices(member) {
  return (await member.call(noticeRoutes.list)).items.filter(({ kind }) => kind.startsWith("event"));
}

test.each(["yes", "maybe"])("a member who replied %s is notified of a new start", async (answer) => {
  const { member, params } = await createEventWithReply(answer);
  await admin.call(eventRoutes.update, { params, body: { start: NEW_START } });
  expect(await listEventNotices(member)).toMatchObject([{ kind: "eventMoved", targetId: params.id, at: NEW_START }]);
});

test("a cancellation replaces the notice of an earlier move", async () => {
  const { member, params } = await createEventWithReply("yes");
  await admin.call(eventRoutes.update, { params, body: { start: NEW_START } });
  await admin.call(eventRoutes.remove, { params });
  expect(await listEventNotices(member)).toMatchObject([{ kind: "eventCancelled", title: "Versammlung" }]);
});

test("a member who declined is not notified", async () => {
  const { member, params } = await createEventWithReply("no");
  await admin.call(eventRoutes.remove, { params });
  expect(await listEventNotices(member)).toEqual([]);
});

test("an update that keeps the start sends no notice", async () => {
  const { member, params } = await createEventWithReply("yes");
  await admin.call(eventRoutes.update, { params, body: { title: "Hauptversammlung" } });
  expect(await listEventNotices(member)).toEqual([]);
});

test("deleting a past event sends no notice", async () => {
  const { member, params } = await createEventWithReply("yes", 2020);
  await admin.call(eventRoutes.remove, { params });
  expect(await listEventNotices(member)).toEqual([]);
});
