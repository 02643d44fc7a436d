import type { Refusals } from "./route";

export const importRoutes = {};

export const importRefusals = {} as const satisfies Refusals;
