import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { outcome, testServer } from "./support/test-server";

const server = await testServer();
const closedServer = await testServer({ settings: { GROUP_FOUNDERS: " Chef@Waidkreis.test, vize@waidkreis.test" } });
const founding = { displayName: "Karl", name: "Revier Moorkamp", type: "district" };
const join = (person, how) => outcome(person.attempt(groupRoutes.join, { body: { displayName: "Karl", ...how } }));
const change = (admin, { id }, body) => outcome(admin.attempt(memberRoutes.update, { params: { id }, body }));

describe("founding", () => {
  test("anyone founds a server's first group, and only listed addresses found more", async () => {
    const strangers = [await closedServer.signIn(), await closedServer.signIn()];
    const outcomes = await Promise.all(
      strangers.map((person) => outcome(person.attempt(groupRoutes.create, { body: founding }))),
    );
    expect(outcomes.sort()).toEqual(["200", "403 foundingClosed"]);
    const listed = await closedServer.signIn("chef@waidkreis.test");
    expect(await outcome(listed.attempt(groupRoutes.create, { body: founding }))).toBe("200");
  });

  test("a demoted founder cannot read the invite code by repeating the request", async () => {
    const { group, admin, addMember } = await server.foundGroup();
    await change(await addMember({}, { status: "active", role: "admin" }), admin, { role: "member" });
    const response = await admin.attempt(groupRoutes.create, { body: { ...founding, id: group.id } });
    expect(response.body).not.toContain(group.inviteCode);
  });

  test("a repeat gets the same group, and someone else's id is a conflict", async () => {
    const [founder, other] = [await server.signIn(), await server.signIn()];
    const body = { ...founding, id: randomUUID() };
    const [first, second] = await Promise.all([1, 2].map(() => founder.call(groupRoutes.create, { body })));
    expect(second).toEqual(first);
    expect(await outcome(other.attempt(groupRoutes.create, { body }))).toBe("409 idTaken");
  });

  test("changing one setting leaves the others, and an unknown time zone is named", async () => {
    const { admin, group } = await server.foundGroup();
    expect(await admin.call(groupRoutes.update, { body: { seasonStartMonth: 1 } })).toEqual({
      ...group,
      seasonStartMonth: 1,
    });
    const refused = await admin.attempt(groupRoutes.update, { body: { timeZone: "Europe/Lüneburg" } });
    expect(refused.json().fields).toEqual({ timeZone: "timeZone" });
  });
});

describe("joining", () => {
  test("a code typed in lower case with a dash leads to pending, without the code being shown", async () => {
    const { group } = await server.foundGroup();
    const person = await server.signIn();
    expect(await join(person, { inviteCode: ` ${group.inviteCode.toLowerCase().replace(/..../, "$& – ")}` })).toBe(
      "200",
    );
    expect(await person.call(accountRoutes.me)).toMatchObject({
      status: "pending",
      group: { name: group.name, inviteCode: null },
    });
  });

  test("a replaced code no longer works, and ten wrong codes end the guessing", async () => {
    const { admin, group } = await server.foundGroup();
    const { inviteCode } = await admin.call(groupRoutes.replaceCode);
    const person = await server.signIn();
    for (let tries = 0; tries < 10; tries++)
      expect(await join(person, { inviteCode: group.inviteCode })).toBe("404 inviteCodeWrong");
    expect(await join(person, { inviteCode })).toBe("429 tooManyCodes");
  });

  test("the search shows only name and type, whatever the spelling of an umlaut", async () => {
    const { group } = await server.foundGroup({ name: "Hegering Südheide" });
    const { items } = await (await server.signIn()).call(groupRoutes.search, { query: { search: "SUEDHEIDE" } });
    expect(items).toEqual([{ id: group.id, name: group.name, type: group.type }]);
  });

  test("someone declined can ask again", async () => {
    const { admin, group, addMember } = await server.foundGroup();
    const person = await addMember({}, { status: "pending" });
    await admin.call(memberRoutes.decline, { params: { id: person.id } });
    expect((await person.call(accountRoutes.me)).group).toBeNull();
    expect(await join(person, { groupId: group.id })).toBe("200");
  });

  test("an address is invited once, and a member not at all", async () => {
    const { admin, group } = await server.foundGroup();
    const items = [
      { email: "neu@waidkreis.test", name: "Jörg" },
      { email: "NEU@waidkreis.test" },
      { email: admin.email },
    ];
    expect(await admin.call(memberRoutes.invite, { body: { items } })).toEqual({ invited: 1, skipped: 2 });
    expect(await admin.call(memberRoutes.invite, { body: { items } })).toEqual({ invited: 0, skipped: 3 });
    await server.jobsDone();
    const mails = server.mailbox.mails.filter(({ to }) => to === "neu@waidkreis.test");
    expect(mails.map(({ text }) => text)).toEqual([expect.stringContaining(`/join#code=${group.inviteCode}`)]);
  });
});

describe("members", () => {
  test("a blocked member is refused on the next request", async () => {
    const { admin, addMember } = await server.foundGroup();
    const member = await addMember();
    await change(admin, member, { status: "blocked" });
    expect(await outcome(member.attempt(accountRoutes.me))).toBe("401 blocked");
  });

  test("the last admin cannot be demoted, blocked or deleted while members remain", async () => {
    const { admin, addMember } = await server.foundGroup();
    await addMember();
    expect(await change(admin, admin, { role: "member" })).toBe("409 lastAdmin");
    expect(await change(admin, admin, { status: "blocked" })).toBe("409 lastAdmin");
    expect(await outcome(admin.attempt(accountRoutes.remove))).toBe("409 lastAdmin");
  });

  test("two admins demoting each other at once leave one", async () => {
    const { admin, addMember } = await server.foundGroup();
    const deputy = await addMember({}, { status: "active", role: "admin" });
    const outcomes = await Promise.all([
      change(admin, deputy, { role: "member" }),
      change(deputy, admin, { role: "member" }),
    ]);
    expect(outcomes.filter((answer) => answer === "200")).toHaveLength(1);
  });

  test("a lone admin's deletion dissolves the group and frees those waiting", async () => {
    const { admin, group, addMember } = await server.foundGroup();
    const waiting = await addMember({}, { status: "pending" });
    await admin.call(accountRoutes.remove);
    expect(await outcome(admin.attempt(accountRoutes.me))).toBe("401 signedOut");
    expect(await join(waiting, { groupId: group.id })).toBe("404 notFound");
  });
});
