import type { Refusals } from "./route";

export const noticeRoutes = {};

export const noticeRefusals = {} as const satisfies Refusals;
