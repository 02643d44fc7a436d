import type { Executor } from "../../infrastructure/database";
import { addJobs } from "../../infrastructure/job-queue";
import type { Context } from "../context";

export interface Job<Payload = never> {
  name: string;
  /** A failure is logged and tried again later, so running twice must be harmless. */
  run(context: Context, payload: Payload): Promise<void>;
  maxAttempts?: number;
  /** A crontab pattern, for a job that runs by the clock. */
  schedule?: string;
  /** Each pool has its own workers, so a slow SMTP server delays no other job, and bulk mail delays no sign-in. */
  pool?: "signInMail" | "bulkMail";
}

/** Queues the job, once for each payload, in the caller's transaction: it runs only if that commits, and cannot undo it. */
export function enqueue<Payload>(tx: Executor, job: Job<Payload>, ...payloads: Payload[]): Promise<void> {
  return addJobs(tx, job.name, payloads, job.maxAttempts);
}
