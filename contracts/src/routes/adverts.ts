import type { Refusals } from "./route";

export const advertRoutes = {};

export const advertRefusals = {} as const satisfies Refusals;
