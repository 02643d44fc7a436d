import type { Job } from "./job";

export const mediaJobs: Job[] = [];
