import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import type { Context } from "../../core/context";
import { wholeList } from "../../core/factories/list-factory";
import { found } from "../../core/refusal";
import { clearDefect, recordCheck, removeCheck, reportDefect } from "../../core/services/condition-service";
import { changeFacility, createFacility, removeFacility } from "../../core/services/facility-service";
import { listChecks, listDefects } from "../../infrastructure/repositories/condition-repository";
import { facilityRecords } from "../../infrastructure/repositories/facility-repository";
import type { Router } from "../router";

export function facilityController({ handle }: Router, context: Context): void {
  const { db } = context;
  handle(facilityRoutes.list, async ({ actor }) => wholeList(await facilityRecords.list(db, actor.groupId)));
  handle(facilityRoutes.get, async ({ actor, params }) =>
    found(await facilityRecords.find(db, actor.groupId, params.id)),
  );
  handle(facilityRoutes.create, ({ actor, body }) => createFacility(context, actor, body));
  handle(facilityRoutes.update, ({ actor, params, body }) => changeFacility(context, actor, params.id, body));
  handle(facilityRoutes.remove, ({ actor, params }) => removeFacility(context, actor, params.id));

  handle(facilityRoutes.listDefects, async ({ actor }) => wholeList(await listDefects(db, actor.groupId)));
  handle(facilityRoutes.reportDefect, ({ actor, body }) => reportDefect(context, actor, body));
  handle(facilityRoutes.clearDefect, ({ actor, params }) => clearDefect(context, actor, params.id));

  handle(facilityRoutes.recordCheck, ({ actor, body }) => recordCheck(context, actor, body));
  handle(facilityRoutes.removeCheck, ({ actor, params }) => removeCheck(context, actor, params.id));
  handle(facilityRoutes.listChecks, async ({ actor, query }) => {
    const checks = await listChecks(db, actor.groupId, query.facilityId);
    if (checks.length === 0) found(await facilityRecords.find(db, actor.groupId, query.facilityId));
    return wholeList(checks);
  });
}
