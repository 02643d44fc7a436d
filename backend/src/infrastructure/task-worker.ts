import { once } from "node:events";
import { Worker } from "node:worker_threads";

export interface TaskWorker<Task, Result> {
  run(task: Task): Promise<Result>;
}

const IDLE_TIMEOUT_MS = 30_000;

/**
 * Runs CPU-bound tasks off the event loop, one at a time to bound their memory. The script at `scriptUrl` must reply
 * to each message with one message. Its thread starts on demand, and is terminated when idle or after an error.
 */
export function createTaskWorker<Task, Result>(scriptUrl: URL): TaskWorker<Task, Result> {
  let idleWorker: Worker | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  function terminateIdleWorker(): void {
    void idleWorker?.terminate();
    idleWorker = undefined;
  }

  async function executeTask(task: Task): Promise<Result> {
    clearTimeout(idleTimer);
    const worker = idleWorker ?? new Worker(scriptUrl);
    idleWorker = undefined;
    worker.ref();
    worker.postMessage(task);
    // An uncaught error ends the thread and rejects here, so the next task starts a new one.
    const [result] = await once(worker, "message");
    worker.unref();
    idleWorker = worker;
    idleTimer = setTimeout(terminateIdleWorker, IDLE_TIMEOUT_MS).unref();
    return result;
  }

  return {
    run(task) {
      const result = queueTail.then(() => executeTask(task));
      queueTail = result.then(
        () => undefined,
        () => undefined,
      );
      return result;
    },
  };
}
