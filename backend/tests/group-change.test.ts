import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { eventRoutes } from "@waidkreis/contracts/routes/events";
import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { beforeAll, describe, expect, test } from "vitest";
import { OPPORTUNITY } from "./support/board-team";
import { testServer } from "./support/test-server";

const server = await testServer();
const oldTeam = await server.foundGroup();
const newTeam = await server.foundGroup();
const member = await oldTeam.addMember();

describe("a member who moved to another group", () => {
  beforeAll(async () => {
    const params = { id: member.id };
    await member.call(boardRoutes.create, { body: OPPORTUNITY });
    await member.call(eventRoutes.subscribe);
    await oldTeam.admin.call(memberRoutes.update, { params, body: { status: "pending" } });
    await oldTeam.admin.call(memberRoutes.decline, { params });
    await member.call(groupRoutes.join, { body: { displayName: "Gisela", groupId: newTeam.group.id } });
    await newTeam.admin.call(memberRoutes.update, { params, body: { status: "active" } });
  });

  test("sees no notice of the old group", async () => {
    expect((await member.call(noticeRoutes.list)).items).toMatchObject([{ targetId: newTeam.group.id }]);
  });

  test("has no calendar subscription", async () => {
    expect(await member.call(eventRoutes.subscription)).toEqual({ url: null });
  });

  test("has no pending post in the new group's register", async () => {
    await member.call(boardRoutes.joinRegister, { body: {} });
    expect((await newTeam.admin.call(boardRoutes.register)).items).toMatchObject([{ pendingPosts: 0 }]);
  });
});
