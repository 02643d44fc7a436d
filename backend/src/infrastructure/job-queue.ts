import { sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import { Logger, parseCronItems, run, runMigrations, type Runner } from "graphile-worker";
import type { Database, Executor } from "./database";
import { loggableError } from "./loggable-error";

export type Worker = Pick<Runner, "stop">;

interface Task {
  name: string;
  schedule?: string;
  run(payload: unknown): Promise<void>;
}

// The worker's own lines quote error messages, which can hold addresses.
const silent = new Logger(() => () => undefined);

export function migrateJobQueue(db: Database): Promise<void> {
  return runMigrations({ pgPool: db.$client, logger: silent });
}

export async function addJob(tx: Executor, name: string, payload: unknown, maxAttempts = 15): Promise<void> {
  await tx.execute(
    sql`select 1 from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttempts})`,
  );
}

export async function runWorker(db: Database, tasks: Task[], log: FastifyBaseLogger): Promise<Worker> {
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
