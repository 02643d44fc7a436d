import * as z from "zod";
import { shapeProblem, withoutRepeats } from "../rules/polygon";
import { changesOf, id, instant, latitude, longitude, point, title } from "./common";

const ring = z.array(point).overwrite(withoutRepeats);

export const territoryFields = z.object({ name: title, polygon: ring, holes: z.array(ring).default([]) });

export const territory = territoryFields.extend({
  id,
  groupId: id,
  hectares: z.number(),
  centreLat: latitude,
  centreLng: longitude,
  updatedAt: instant,
});

export const newTerritory = territoryFields.extend({ id: id.optional() }).superRefine((shape, context) => {
  const message = shapeProblem(shape);
  if (message) context.addIssue({ code: "custom", path: ["polygon"], message });
});

export const territoryChanges = changesOf(territoryFields);

export type Territory = z.infer<typeof territory>;
export type NewTerritory = z.infer<typeof newTerritory>;
export type TerritoryChanges = z.infer<typeof territoryChanges>;
