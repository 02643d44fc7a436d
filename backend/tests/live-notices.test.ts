import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { noticeRoutes } from "@waidkreis/contracts/routes/notices";
import { urlOf } from "@waidkreis/contracts/routes/route";
import { afterAll, afterEach, beforeEach, expect, test, vi } from "vitest";
import { waitIfNearMidnight } from "./support/midnight";
import { pushesTo, pushNews } from "./support/pushes";
import { startSecondProcess } from "./support/second-process";
import { testServer } from "./support/test-server";

const server = await testServer({ settings: { LOG_LEVEL: "silent", RATE_LIMIT_PER_MINUTE: "100000" } });
const pool = server.context.db.$client;
const here = await server.listen();
const second = await startSecondProcess(server);
afterAll(() => second.stop());
beforeEach(waitIfNearMidnight);
afterEach(() => vi.restoreAllMocks());

async function callAt(origin, { token }, route, input = {}) {
  const response = await fetch(`${origin}/api${urlOf(route, input)}`, {
    method: route.method,
    headers: { authorization: `Bearer ${token}`, ...(input.body && { "content-type": "application/json" }) },
    body: JSON.stringify(input.body),
  });
  return response.json();
}

/** A wait whose time runs out repeats what it last saw, so only a wake-up can change its answer. */
async function startWaiting(person, origins) {
  const { stamp, count } = await person.call(noticeRoutes.unread);
  const answers = Promise.all(origins.map((at) => callAt(at, person, noticeRoutes.unread, { query: { stamp } })));
  for (const at of origins) await callAt(at, person, noticeRoutes.unread);
  return { answers, stamp, count };
}

test("a push wakes apps that wait at either of two processes", async () => {
  const { admin, addMember } = await server.foundGroup();
  const { answers } = await startWaiting(await addMember(), [here, second.url]);
  const { id } = await pushNews(admin);
  expect((await answers).map(({ items }) => items[0]?.targetId)).toEqual([id, id]);
});

test("reading on one device clears the badge on another", async () => {
  const { admin, addMember } = await server.foundGroup();
  const member = await addMember();
  await pushNews(admin);
  const [{ id }] = await pushesTo(server, member);
  const { answers, count } = await startWaiting(member, [second.url]);
  await member.call(noticeRoutes.markRead, { body: { ids: [id] } });
  expect(await answers).toMatchObject([{ count: count - 1 }]);
});

test("the cap holds when pushes race through two processes", async () => {
  const { admin, addMember } = await server.foundGroup();
  const member = await addMember();
  const body = { title: "Kitzrettung", pushed: true };
  await Promise.all(
    Array.from({ length: 18 }, (_, n) => callAt(n % 2 ? here : second.url, admin, newsRoutes.create, { body })),
  );
  const pushes = await pushesTo(server, member);
  expect([pushes.length, pushes.filter(({ alert }) => alert).length]).toEqual([18, 3]);
});

test("a listener that was cut off catches up on what it missed, and goes on listening", async () => {
  const { admin, addMember } = await server.foundGroup();
  const member = await addMember();
  const missed = await startWaiting(member, [here, second.url]);
  const cut = await pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'waidkreis_wake_ups'`);
  expect(cut.rowCount).toBe(2);
  await pushNews(admin);
  expect(await missed.answers).toMatchObject([{ count: missed.count + 1 }, { count: missed.count + 1 }]);

  const later = await startWaiting(member, [here, second.url]);
  await pushNews(admin);
  expect(await later.answers).toMatchObject([{ count: later.count + 1 }, { count: later.count + 1 }]);
});

test("a shutdown answers those who wait, and the process ends cleanly", async () => {
  const { admin } = await server.foundGroup();
  const { answers, stamp } = await startWaiting(admin, [second.url]);
  expect(await second.stop()).toBe(0);
  expect(await answers).toMatchObject([{ stamp }]);
  // Shorter than a wait, so that a shutdown which sits one out fails.
}, 20_000);

test("2,000 waiting requests hold no database connection, and one push answers them all", async () => {
  const { admin, addMember } = await server.foundGroup();
  const member = await addMember();
  const { stamp } = await member.call(noticeRoutes.unread);
  const queries = vi.spyOn(pool, "query");
  const looks = () =>
    queries.mock.calls.flatMap(([{ name }, values]) => (name === "notices_unread" ? values[0] : [])).length;
  const waiting = Array.from({ length: 2000 }, () => member.call(noticeRoutes.unread, { query: { stamp } }));
  await expect.poll(looks).toBe(2000);
  // The three job runners keep one each to listen on.
  await expect.poll(() => pool.totalCount - pool.idleCount + pool.waitingCount).toBeLessThanOrEqual(3);
  const { id } = await pushNews(admin);
  expect(new Set((await Promise.all(waiting)).map(({ items }) => items[0]?.targetId))).toEqual(new Set([id]));
});
