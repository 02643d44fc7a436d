import { expect, test } from "vitest";
import { createTaskWorker } from "../src/infrastructure/task-worker";

const SCRIPT = `
  import { parentPort } from "node:worker_threads";
  parentPort.on("message", async (text) => parentPort.postMessage(JSON.parse(text)));
`;
const jsonWorker = createTaskWorker(new URL(`data:text/javascript,${encodeURIComponent(SCRIPT)}`));

test("concurrent tasks each get their own result", async () => {
  expect(await Promise.all(["1", "2", "3"].map(jsonWorker.run))).toEqual([1, 2, 3]);
});

test("a task that crashes the thread does not fail the next one", async () => {
  expect(await Promise.allSettled(["{", "2"].map(jsonWorker.run))).toMatchObject([
    { status: "rejected" },
    { status: "fulfilled", value: 2 },
  ]);
});
