// The entry point of the thread that parses imported files. A file near the limits takes seconds of CPU time.
import { parentPort } from "node:worker_threads";
import { runParseTask, type ParseTask } from "./core/importers/file-parsers";

parentPort?.on("message", async (task: ParseTask) => parentPort?.postMessage(await runParseTask(task)));
