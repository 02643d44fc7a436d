import type { Refusals } from "./route";

export const facilityRoutes = {};

export const facilityRefusals = {} as const satisfies Refusals;
