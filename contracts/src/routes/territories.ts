import type { Refusals } from "./route";

export const territoryRoutes = {};

export const territoryRefusals = {} as const satisfies Refusals;
