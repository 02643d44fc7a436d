import type { Refusals } from "./route";

export const moderationRoutes = {};

export const moderationRefusals = {} as const satisfies Refusals;
