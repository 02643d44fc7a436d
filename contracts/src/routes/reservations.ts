import type { Refusals } from "./route";

export const reservationRoutes = {};

export const reservationRefusals = {} as const satisfies Refusals;
