import * as z from "zod";
import { HARVEST_LIMITS } from "../rules/harvest-report";
import { isSeason } from "../rules/season";
import { ANY_CLASS, classesOf, GAME_SPECIES } from "../rules/species";
import { LIGHTS } from "../rules/traffic-light";
import { bodyText, changesOf, id, instant, latitude, longitude, pageQuery, text, title } from "./common";
import { orEmpty } from "./or-empty";

const season = text().refine(isSeason, "season");
const species = z.enum(GAME_SPECIES);
const status = z.enum(["booked", "waiting", "dismissed", "voided"]);

export const harvestCategory = z.enum(["shot", "fallen", "wolfKill"]);
export const harvestSex = z.enum(["m", "f", "unknown"]);
export const targetHeads = z.int().min(0).max(HARVEST_LIMITS.target);

export const harvestFacts = z.object({
  species,
  ageClass: title.default(ANY_CLASS),
  sex: harvestSex.default("unknown"),
  category: harvestCategory,
  at: instant,
  lat: latitude.nullable().default(null),
  lng: longitude.nullable().default(null),
  remark: orEmpty(bodyText),
  count: z.int().min(1).max(HARVEST_LIMITS.heads).default(1),
  territoryId: id.nullable().default(null),
  /** Empty when the author shot or found it. */
  shooterName: orEmpty(text()),
  weightKg: z.number().positive().max(HARVEST_LIMITS.weightKg).nullable().default(null),
  tagNumber: orEmpty(text()),
  roadKill: z.boolean().default(false),
});

export const newHarvestReport = harvestFacts.extend({
  id: id.optional(),
  /** A shot that its target does not admit then waits for the admins, instead of being refused. */
  passOn: z.boolean().default(false),
});

export const harvestChanges = changesOf(harvestFacts);

/** Those facts of a report in which it differs from the other. */
export function factsUnlike(report: HarvestFacts, other: HarvestFacts): Partial<HarvestFacts> {
  const fields = harvestFacts.keyof().options.filter((field) => report[field] !== other[field]);
  return Object.fromEntries(fields.map((field) => [field, report[field]]));
}

const storedFacts = harvestFacts.extend({ remark: z.string(), shooterName: z.string(), tagNumber: z.string() });

export const harvestReport = storedFacts.extend({
  id,
  groupId: id,
  /** Both are null once the author's account is deleted. */
  userId: id.nullable(),
  userName: z.string().nullable(),
  territoryName: z.string().nullable(),
  season,
  /** Only booked reports count. */
  status,
  createdAt: instant,
});

export const harvestRevision = z.object({
  id: z.int(),
  action: z.enum(["corrected", "booked", "dismissed", "voided"]),
  userName: z.string().nullable(),
  before: changesOf(storedFacts),
  after: changesOf(storedFacts),
  createdAt: instant,
});

export const harvestTarget = z
  .object({ season, species, ageClass: harvestFacts.shape.ageClass, target: targetHeads.nullable() })
  .refine((target) => classesOf(target.species).includes(target.ageClass), { path: ["ageClass"], error: "ageClass" });

export const targetSeason = z.object({ season });
/** `target` raises the shot's target to that many heads first. */
export const booking = z.object({ target: targetHeads.nullish() });

const harvestTotals = z.object({ shot: z.int(), fallen: z.int(), wolfKill: z.int() });

export const harvestLine = harvestTotals.extend({
  species,
  ageClass: z.string(),
  target: z.int().nullable(),
  light: z.enum(LIGHTS),
});

const monthlyShots = z.array(
  harvestLine.pick({ species: true, ageClass: true, shot: true }).extend({ month: z.int() }),
);

export const harvestStatistics = z.object({
  thisSeason: monthlyShots,
  lastSeason: monthlyShots,
  territories: z.array(harvestTotals.extend({ territoryId: id.nullable(), territoryName: z.string().nullable() })),
});

/** Without a season it is the current one. */
export const seasonQuery = targetSeason.partial();
export const harvestListQuery = seasonQuery.extend({ territoryId: id.optional() });

/** Here no season means all seasons. */
export const harvestFilter = harvestListQuery.extend({
  ...pageQuery.shape,
  species: species.optional(),
  category: harvestCategory.optional(),
  status: z.enum([...status.options, "any"]).default("booked"),
  /** Members only ever get their own. */
  author: z.enum(["me", "anyone"]).default("anyone"),
});

export type HarvestCategory = z.infer<typeof harvestCategory>;
export type HarvestFacts = z.infer<typeof harvestFacts>;
export type NewHarvestReport = z.infer<typeof newHarvestReport>;
export type HarvestReport = z.infer<typeof harvestReport>;
export type HarvestRevision = z.infer<typeof harvestRevision>;
export type HarvestTarget = z.infer<typeof harvestTarget>;
export type HarvestTotals = z.infer<typeof harvestTotals>;
export type HarvestLine = z.infer<typeof harvestLine>;
export type HarvestStatistics = z.infer<typeof harvestStatistics>;
export type HarvestListQuery = z.infer<typeof harvestListQuery>;
export type HarvestFilter = z.infer<typeof harvestFilter>;
