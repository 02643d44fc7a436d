import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { announce, tell, withdrawNotices } from "../src/core/services/notice-service";
import { testServer } from "./support/test-server";

const server = await testServer();
const { db } = server.context;

test("a push alerts, a personal notice does not, and both can be withdrawn", async () => {
  const { admin, group, addMember } = await server.foundGroup();
  const member = await addMember();
  const targetId = randomUUID();
  await tell(db, [member.id], { groupId: group.id, kind: "standClosed", targetId, title: "Eichenkanzel" });
  await announce(db, { id: admin.id, groupId: group.id }, { kind: "document", targetId, title: "Satzung" });
  await server.jobsDone();
  const about = async (route) => (await member.call(route)).items.filter((notice) => notice.targetId === targetId);
  expect(await about(noticeRoutes.unread)).toMatchObject([
    { topic: "documents", alert: true },
    { topic: null, alert: false },
  ]);
  expect(await about(noticeRoutes.list)).toHaveLength(2);
  await withdrawNotices(db, [targetId]);
  expect(await about(noticeRoutes.list)).toEqual([]);
});
