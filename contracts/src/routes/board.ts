import type { Refusals } from "./route";

export const boardRoutes = {};

export const boardRefusals = {} as const satisfies Refusals;
