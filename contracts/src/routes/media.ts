import type { Refusals } from "./route";

export const mediaRoutes = {};

export const mediaRefusals = {} as const satisfies Refusals;
