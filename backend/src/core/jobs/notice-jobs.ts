import type { Job } from "./job";

export const noticeJobs: Job[] = [];
