import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { tell } from "../src/core/services/notice-service";
import { testServer } from "./support/test-server";

const server = await testServer();
const unreadCount = async (person) => (await person.call(noticeRoutes.unread)).count;

function reportDefect(group, people, title = "Eichenkanzel") {
  const userIds = people.map(({ id }) => id);
  return tell(server.context.db, userIds, { groupId: group.id, kind: "defectReported", targetId: randomUUID(), title });
}

test("the inbox pages, and the badge counts beyond the first page", async () => {
  const { admin, group } = await server.foundGroup();
  for (let n = 0; n < 25; n++) await reportDefect(group, [admin], `Kanzel ${n}`);
  const first = await admin.call(noticeRoutes.list);
  const second = await admin.call(noticeRoutes.list, { query: { cursor: first.nextCursor } });
  expect(new Set([...first.items, ...second.items].map(({ title }) => title)).size).toBe(25);
  expect(second.nextCursor).toBeNull();
  expect(await admin.call(noticeRoutes.unread)).toMatchObject({ count: 25, items: first.items.slice(0, 5) });
});

test("reading marks one's own notices only, singly or up to a time", async () => {
  const [{ admin, group }, other] = [await server.foundGroup(), await server.foundGroup()];
  for (let n = 0; n < 3; n++) await reportDefect(group, [admin]);
  const [newest] = (await admin.call(noticeRoutes.list)).items;
  await other.admin.call(noticeRoutes.markRead, { body: { ids: [newest.id] } });
  await admin.call(noticeRoutes.markRead, { body: { until: "2020-01-01T00:00:00Z" } });
  expect(await unreadCount(admin)).toBe(3);
  await admin.call(noticeRoutes.markRead, { body: { ids: [newest.id] } });
  expect(await unreadCount(admin)).toBe(2);
  await admin.call(noticeRoutes.markRead, { body: { until: newest.createdAt } });
  expect(await unreadCount(admin)).toBe(0);
});

test("a personal notice reaches nobody outside its group, and an unknown user fails nothing", async () => {
  const [{ admin, group }, other] = [await server.foundGroup(), await server.foundGroup()];
  await reportDefect(group, [admin, other.admin, { id: randomUUID() }]);
  expect([await unreadCount(admin), await unreadCount(other.admin)]).toEqual([1, 0]);
});

test("a member who is made an advertiser no longer sees the group's notices", async () => {
  const { admin, group, addMember } = await server.foundGroup();
  const member = await addMember();
  await reportDefect(group, [member]);
  await admin.call(memberRoutes.update, { params: { id: member.id }, body: { role: "advertiser" } });
  expect(await member.call(noticeRoutes.unread)).toMatchObject({ count: 0, items: [] });
});
