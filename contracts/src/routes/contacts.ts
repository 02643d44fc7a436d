import type { Refusals } from "./route";

export const contactRoutes = {};

export const contactRefusals = {} as const satisfies Refusals;
