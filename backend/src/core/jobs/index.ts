import { runWorker, type Worker } from "../../infrastructure/job-worker";
import type { Context } from "../context";
import { accountJobs } from "./account-jobs";
import { mediaJobs } from "./media-jobs";
import { noticeJobs } from "./notice-jobs";

export function startJobs(context: Context): Promise<Worker> {
  const tasks = [...accountJobs, ...mediaJobs, ...noticeJobs].map((job) => ({
    ...job,
    run: (payload: unknown) => job.run(context, payload as never),
  }));
  return runWorker(context.db, tasks, context.log);
}
