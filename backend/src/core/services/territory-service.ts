import { shapeProblem } from "@waidkreis/contracts/rules/polygon";
import type { NewTerritory, Territory, TerritoryChanges } from "@waidkreis/contracts/schemas/territories";
import { only } from "../../infrastructure/database";
import { storeTerritoryName } from "../../infrastructure/repositories/harvest-repository";
import { insertTerritories, measured, territoryRecords } from "../../infrastructure/repositories/territory-repository";
import type { Actor, Context } from "../context";
import { found, invalid } from "../refusal";
import { createOnce } from "./create-once";

export function createTerritory(context: Context, actor: Actor, fields: NewTerritory): Promise<Territory> {
  return createOnce(context, actor, {
    kind: "territory",
    id: fields.id,
    find: (tx, id) => territoryRecords.find(tx, actor.groupId, id),
    create: async (tx, id) => only(await insertTerritories(tx, actor.groupId, [{ ...fields, id }], context.now())),
  });
}

export function removeTerritory({ db }: Context, { groupId }: Actor, id: string): Promise<void> {
  return db.transaction(async (tx) => {
    const { name } = found(await territoryRecords.remove(tx, groupId, id));
    await storeTerritoryName(tx, groupId, id, name);
  });
}

/** A new boundary must also suit the holes that the request leaves as they are. */
export function changeTerritory(
  context: Context,
  actor: Actor,
  id: string,
  changes: TerritoryChanges,
): Promise<Territory> {
  return context.db.transaction(async (tx) => {
    const shape = { ...found(await territoryRecords.lock(tx, actor.groupId, id)), ...changes };
    const problem = shapeProblem(shape);
    if (problem) throw invalid({ polygon: problem });
    return found(
      await territoryRecords.update(tx, actor.groupId, id, { ...changes, ...measured(shape, context.now()) }),
    );
  });
}
