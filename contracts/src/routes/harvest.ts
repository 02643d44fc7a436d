import type { Refusals } from "./route";

export const harvestRoutes = {};

export const harvestRefusals = {} as const satisfies Refusals;
