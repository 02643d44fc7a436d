import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { groupRoutes } from "@waidkreis/contracts/routes/groups";
import { memberRoutes } from "@waidkreis/contracts/routes/members";
import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { DAY_MS, dayOf, daySpan, iso, millis } from "@waidkreis/contracts/rules/time";
import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, describe, expect, test } from "vitest";
import { fanOutPush, sweepNotices } from "../src/core/jobs/notice-jobs";
import { announce, tell, withdrawNotices } from "../src/core/services/notice-service";
import { ensureUser } from "../src/infrastructure/repositories/user-repository";
import { waitIfNearMidnight } from "./support/midnight";
import { pushesTo, pushNews } from "./support/pushes";
import { testServer } from "./support/test-server";

const server = await testServer();
const { db } = server.context;
beforeEach(waitIfNearMidnight);
afterEach(() => server.setClock());

const alertsTo = async (person) => (await pushesTo(server, person)).map(({ alert }) => alert);

async function smallGroup() {
  const team = await server.foundGroup();
  return { ...team, member: await team.addMember(), author: { id: team.admin.id, groupId: team.group.id } };
}

describe("who gets a push", () => {
  test("a flagged post reaches the members, but not its author or another group", async () => {
    const [{ admin, member }, strangers] = [await smallGroup(), await smallGroup()];
    const { id } = await pushNews(admin);
    expect(await pushesTo(server, member)).toMatchObject([
      { topic: "news", targetId: id, title: "Kitzrettung", alert: true, read: false },
    ]);
    expect([...(await alertsTo(admin)), ...(await alertsTo(strangers.member))]).toEqual([]);
  });

  test("a member whose sign-in is in progress gets it", async () => {
    const { admin, member } = await smallGroup();
    await db.transaction(async (tx) => {
      await ensureUser(tx, member.email, "de");
      await pushNews(admin);
      await server.jobsDone();
    });
    expect(await alertsTo(member)).toEqual([true]);
  });

  test("an unflagged post and an edit give none", async () => {
    const { admin, member } = await smallGroup();
    const { id } = await pushNews(admin, { pushed: false });
    const edited = await admin.call(newsRoutes.update, { params: { id }, body: { title: "Neu", pushed: true } });
    expect(edited.pushed).toBe(false);
    expect(await alertsTo(member)).toEqual([]);
  });

  test("a member starts with news and documents, and gets only the topics chosen", async () => {
    const { admin, member, author } = await smallGroup();
    expect((await member.call(accountRoutes.me)).pushOptIns).toEqual(["news", "documents"]);
    await member.call(noticeRoutes.setTopics, { body: { topics: ["venison", "venison"] } });
    await pushNews(admin);
    await announce(db, author, { kind: "venison", targetId: randomUUID(), title: "Rehkeule" });
    expect(await pushesTo(server, member)).toMatchObject([{ topic: "venison" }]);
    expect((await member.call(accountRoutes.me)).pushOptIns).toEqual(["venison"]);
  });

  test.each([{ status: "pending" }, { status: "blocked" }, { status: "active", role: "advertiser" }])(
    "someone who is %o at the time gets none, not even later",
    async (standing) => {
      const { admin, addMember } = await server.foundGroup();
      const person = await addMember({}, standing);
      await pushNews(admin);
      await server.jobsDone();
      await admin.call(memberRoutes.update, { params: { id: person.id }, body: { status: "active", role: "member" } });
      expect(await alertsTo(await server.signIn(person.email))).toEqual([]);
    },
  );

  test("neither a repeated request nor a repeated job pushes again", async () => {
    const { admin, member } = await smallGroup();
    const { id } = await pushNews(admin);
    await pushNews(admin, { id });
    await server.jobsDone();
    const { rows } = await db.$client.query("select id from messages where target_id = $1", [id]);
    await fanOutPush.run(server.context, { messageId: rows[0].id, leftOut: [] });
    expect(await alertsTo(member)).toEqual([true]);
  });

  test("deleting a post takes its notices back, also before they went out", async () => {
    const { admin, member, author } = await smallGroup();
    const { id } = await pushNews(admin);
    await server.jobsDone();
    await admin.call(newsRoutes.remove, { params: { id } });
    expect(await alertsTo(member)).toEqual([]);
    await db.transaction(async (tx) => {
      await announce(tx, author, { kind: "news", targetId: id, title: "Versehen" });
      await withdrawNotices(tx, [id]);
    });
    expect(await alertsTo(member)).toEqual([]);
  });
});

describe("the cap of three a day", () => {
  test("the fourth push is listed without an alert, whatever the topics", async () => {
    const { member, author } = await smallGroup();
    await member.call(noticeRoutes.setTopics, { body: { topics: ["news", "documents", "venison"] } });
    for (const kind of ["news", "document", "venison", "news"]) {
      await announce(db, author, { kind, targetId: randomUUID(), title: kind });
      await server.jobsDone();
    }
    expect(await alertsTo(member)).toEqual([false, true, true, true]);
  });

  test("of twenty racing pushes each member is alerted to exactly three", async () => {
    const { admin, member, addMember } = await smallGroup();
    const members = [member, await addMember(), await addMember()];
    await Promise.all(Array.from({ length: 20 }, () => pushNews(admin)));
    for (const person of members) {
      const alerts = await alertsTo(person);
      expect([alerts.length, alerts.filter(Boolean).length]).toEqual([20, 3]);
    }
  });

  test.each(["Europe/Berlin", "America/Vancouver"])("the count resets at midnight in %s", async (timeZone) => {
    const { admin, member } = await smallGroup();
    await admin.call(groupRoutes.update, { body: { timeZone } });
    const { start, end } = daySpan(dayOf(Date.now() + DAY_MS, timeZone), timeZone);
    for (const moment of [start, millis(start) + 1, millis(end) - 2, millis(end) - 1, end]) {
      server.setClock(iso(moment));
      await sweepNotices.run(server.context);
      await pushNews(admin);
      await server.jobsDone();
    }
    expect(await alertsTo(member)).toEqual([true, false, true, true, true]);
  });

  test("deleting a post gives no push back", async () => {
    const { admin, member } = await smallGroup();
    for (let n = 0; n < 3; n++) {
      const { id } = await pushNews(admin);
      await server.jobsDone();
      await admin.call(newsRoutes.remove, { params: { id } });
    }
    await pushNews(admin);
    expect(await alertsTo(member)).toEqual([false]);
  });

  test("personal notices are listed without an alert and use none of it", async () => {
    const { admin, member, group } = await smallGroup();
    const notice = { kind: "standClosed", targetId: randomUUID(), title: "Eichenkanzel", at: iso(Date.now()) };
    for (let n = 0; n < 3; n++) await tell(db, [member.id], { ...notice, groupId: group.id });
    expect((await member.call(noticeRoutes.list)).items[0]).toMatchObject({ ...notice, topic: null, alert: false });
    await pushNews(admin);
    expect(await alertsTo(member)).toEqual([true]);
  });
});

test("a device token belongs to whoever registered it last", async () => {
  const { admin, member } = await smallGroup();
  for (const person of [admin, member]) await person.call(noticeRoutes.registerDevice, { body: { token: "a1b2" } });
  expect((await db.$client.query("select user_id from push_devices")).rows).toEqual([{ user_id: member.id }]);
});

test("the sweep removes notices older than 90 days and keeps the rest", async () => {
  const { admin, member } = await smallGroup();
  const { id } = await pushNews(admin, { title: "Alt" });
  await pushNews(admin, { title: "Neu" });
  await server.jobsDone();
  await db.$client.query("update messages set created_at = now() - interval '2 days' where target_id = $1", [id]);
  server.setClock(iso(Date.now() + 89 * DAY_MS));
  await sweepNotices.run(server.context);
  expect(await pushesTo(server, member)).toMatchObject([{ title: "Neu" }]);
});
