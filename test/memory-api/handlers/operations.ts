import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import { defineHandler, type RouteHandler } from "../route-handler";

export const operationHandlers: RouteHandler[] = [
  defineHandler(operationRoutes.health, () => undefined),
  defineHandler(operationRoutes.alive, () => undefined),
  defineHandler(operationRoutes.config, () => ({ googleMaps: null })),
];
