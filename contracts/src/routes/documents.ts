import type { Refusals } from "./route";

export const documentRoutes = {};

export const documentRefusals = {} as const satisfies Refusals;
