import { accountRoutes } from "@waidkreis/contracts/routes/account";
import { DAY_MS } from "@waidkreis/contracts/rules/time";
import { afterEach, expect, test } from "vitest";
import { sweepSignIns } from "../src/core/jobs/account-jobs";
import { testServer } from "./support/test-server";

const server = await testServer();
const pool = server.context.db.$client;
afterEach(() => server.setClock());

async function countRows(table) {
  return (await pool.query(`select from ${table}`)).rowCount;
}

async function sweepAfterDays(days) {
  server.setClock(new Date(Date.now() + days * DAY_MS).toISOString());
  await sweepSignIns.run(server.context);
}

test("the sweep deletes a sign-in link after a day and keeps its session", async () => {
  const user = await server.signIn();
  await sweepAfterDays(2);
  expect(await countRows("sign_in_links")).toBe(0);
  expect((await user.call(accountRoutes.me)).id).toBe(user.id);
});

test("the sweep deletes sessions that were unused for 180 days", async () => {
  await server.signIn();
  await sweepAfterDays(183);
  expect(await countRows("sessions")).toBe(0);
});

test("the sweep deletes a job after its last attempt and keeps one that will be retried", async () => {
  for (const attempts of [2, 3]) {
    const { rows } = await pool.query("select id from graphile_worker.add_job('unhandled', max_attempts => 3)");
    await pool.query("select graphile_worker.reschedule_jobs($1, attempts => $2)", [[rows[0].id], attempts]);
  }
  await sweepAfterDays(0);
  const { rows } = await pool.query("select attempts from graphile_worker.jobs where task_identifier = 'unhandled'");
  expect(rows).toEqual([{ attempts: 2 }]);
});
