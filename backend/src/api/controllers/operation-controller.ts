import { operationRoutes } from "@waidkreis/contracts/routes/operations";
import type { Context } from "../../core/context";
import { ping } from "../../infrastructure/database";
import type { Router } from "../router";

export function operationController({ handle }: Router, context: Context): void {
  handle(operationRoutes.health, () => ping(context.db));
  handle(operationRoutes.alive, () => undefined);
}
