import { sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import { Logger, parseCronItems, run, runMigrations, type Runner } from "graphile-worker";
import type { Database, Executor } from "./database";
import { loggableError } from "./loggable-error";

export type Worker = Pick<Runner, "stop">;

interface Task {
  name: string;
  schedule?: string;
  bulk?: boolean;
  run(payload: unknown): Promise<void>;
}

// The worker's own lines quote error messages, which can hold addresses.
const silent = new Logger(() => () => undefined);

export function migrateJobQueue(db: Database): Promise<void> {
  return runMigrations({ pgPool: db.$client, logger: silent });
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

async function runLane(db: Database, tasks: Task[], log: FastifyBaseLogger): Promise<Worker> {
  const logged =
    (task: Task) =>
    (payload: unknown): Promise<void> =>
      task.run(payload).catch((err: Error) => {
        log.error({ err, job: task.name }, "job failed");
        throw new Error(loggableError(err).message);
      });
  const runner = await run({
    pgPool: db.$client,
    logger: silent,
    concurrency: 4,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks.map((task) => [task.name, logged(task)])),
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
  runner.promise.catch((err: Error) => log.error({ err }, "job worker stopped"));
  return runner;
}

/** Bulk tasks get slots of their own, so that a thousand of them delay nothing else. */
export async function runWorker(db: Database, tasks: Task[], log: FastifyBaseLogger): Promise<Worker> {
  const lanes = [tasks.filter(({ bulk }) => !bulk), tasks.filter(({ bulk }) => bulk)];
  const workers = await Promise.all(lanes.map((lane) => runLane(db, lane, log)));
  return { stop: async () => void (await Promise.all(workers.map((worker) => worker.stop()))) };
}
