import { sql } from "drizzle-orm";
import { Logger, runMigrations } from "graphile-worker";
import type { Database, Executor } from "./database";

// The worker's own lines quote error messages, which can hold addresses.
export const silentLogger = new Logger(() => () => undefined);

export function migrateJobQueue(db: Database): Promise<void> {
  return runMigrations({ pgPool: db.$client, logger: silentLogger });
}

export async function addJobs(tx: Executor, name: string, payloads: unknown[], maxAttempts = 15): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({ identifier: name, payload, max_attempts: maxAttempts }));
  await tx.execute(sql`select count(*) from graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)))`);
}

/** graphile-worker keeps a job after its last attempt, and its payload can hold an e-mail address. */
export async function deleteExhaustedJobs(db: Executor): Promise<void> {
  await db.execute(sql`select count(*) from graphile_worker.complete_jobs(array(
    select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`);
}
