import type { Refusals } from "./route";

export const huntRoutes = {};

export const huntRefusals = {} as const satisfies Refusals;
