import type { Refusals } from "./route";

export const eventRoutes = {};

export const eventRefusals = {} as const satisfies Refusals;
