import { huntRoutes } from "@waidkreis/contracts/routes/hunts";
import type { Context } from "../../core/context";
import { readPlan, savePlan } from "../../core/services/hunt-service";
import { printPlan } from "../../core/services/plan-print-service";
import type { Router } from "../router";

export function huntController({ handle }: Router, context: Context): void {
  handle(huntRoutes.plan, ({ actor, params }) => readPlan(context, actor, params.id));
  handle(huntRoutes.savePlan, ({ actor, params, body }) => savePlan(context, actor, params.id, body));

  handle(huntRoutes.printPlan, async ({ actor, params, reply }) => {
    const pdf = await printPlan(context, actor, params.id);
    reply.type(huntRoutes.printPlan.serves);
    return pdf;
  });
}
