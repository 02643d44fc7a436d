import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import type { Context } from "../../core/context";
import { wholeList } from "../../core/factories/list-factory";
import { found } from "../../core/refusal";
import { changeTerritory, createTerritory, removeTerritory } from "../../core/services/territory-service";
import { territoryRecords } from "../../infrastructure/repositories/territory-repository";
import type { Router } from "../router";

export function territoryController({ handle }: Router, context: Context): void {
  const { db } = context;
  handle(territoryRoutes.list, async ({ actor }) => wholeList(await territoryRecords.list(db, actor.groupId)));
  handle(territoryRoutes.get, async ({ actor, params }) =>
    found(await territoryRecords.find(db, actor.groupId, params.id)),
  );
  handle(territoryRoutes.create, ({ actor, body }) => createTerritory(context, actor, body));
  handle(territoryRoutes.update, ({ actor, params, body }) => changeTerritory(context, actor, params.id, body));
  handle(territoryRoutes.remove, ({ actor, params }) => removeTerritory(context, actor, params.id));
}
