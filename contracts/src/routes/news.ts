import type { Refusals } from "./route";

export const newsRoutes = {};

export const newsRefusals = {} as const satisfies Refusals;
