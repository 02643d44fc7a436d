import { sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import { parseCronItems, run, type Runner } from "graphile-worker";
import { setTimeout as sleep } from "node:timers/promises";
import type { Database } from "./database";
import { silentLogger } from "./job-queue";
import { loggableError } from "./loggable-error";

export type Worker = Pick<Runner, "stop">;

interface Task {
  name: string;
  schedule?: string;
  pool?: string;
  run(payload: unknown): Promise<void>;
}

const RESTART_DELAY_MS = 1_000;

function startRunner(db: Database, tasks: Task[], log: FastifyBaseLogger): Promise<Runner> {
  async function runTask(task: Task, payload: unknown): Promise<void> {
    await task.run(payload).catch((err: Error) => {
      log.error({ err, job: task.name }, "job failed");
      throw new Error(loggableError(err).message);
    });
  }

  return run({
    pgPool: db.$client,
    logger: silentLogger,
    concurrency: 4,
    noHandleSignals: true,
    // Without batching, a failure to store a job's result is an unhandled rejection, which terminates the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(tasks.map((task) => [task.name, (payload: unknown) => runTask(task, payload)])),
    parsedCronItems: parseCronItems(
      tasks.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  });
}

/** A runner exits if it cannot store a job's result. This unlocks its jobs and restarts it once the database is back. */
async function startSupervisedRunner(db: Database, tasks: Task[], log: FastifyBaseLogger): Promise<Worker> {
  let runner: Runner | undefined;
  let restart: Promise<void> | undefined;
  let isStopping = false;

  async function startAndWatch(): Promise<void> {
    const failedPoolIds: string[] = [];
    runner = await startRunner(db, tasks, log);
    runner.events.on("pool:fatalError", ({ workerPool }) => failedPoolIds.push(workerPool.id));
    void runner.promise
      .catch((err: Error) => log.error({ err }, "job worker stopped"))
      .then(() => {
        runner = undefined;
        restart = restartUntilRunning(failedPoolIds);
      });
  }

  async function restartUntilRunning(failedPoolIds: string[]): Promise<void> {
    while (!isStopping) {
      try {
        await db.execute(sql`select graphile_worker.force_unlock_workers(${sql.param(failedPoolIds)}::text[])`);
        return await startAndWatch();
      } catch {
        await sleep(RESTART_DELAY_MS);
      }
    }
  }

  await startAndWatch();
  return {
    async stop() {
      isStopping = true;
      await restart;
      // `stop` rejects if the runner is already exiting by itself.
      await Promise.allSettled([runner?.stop(), runner?.promise]);
    },
  };
}

/** Starts one runner for each `pool`, and one for the tasks without a pool. */
export async function runWorker(db: Database, tasks: Task[], log: FastifyBaseLogger): Promise<Worker> {
  const pools = new Set(tasks.map(({ pool }) => pool));
  const taskGroups = [...pools].map((pool) => tasks.filter((task) => task.pool === pool));
  const workers = await Promise.all(taskGroups.map((taskGroup) => startSupervisedRunner(db, taskGroup, log)));
  return { stop: async () => void (await Promise.all(workers.map((worker) => worker.stop()))) };
}
