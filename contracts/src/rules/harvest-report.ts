import type { User } from "../schemas/account";
import type { HarvestFacts, HarvestReport } from "../schemas/harvest";
import { classesOf, sexOfClass, UNKNOWN_CLASS } from "./species";
import { HOUR_MS, liesInFuture, millis, type Moment } from "./time";

export const HARVEST_LIMITS = { heads: 500, weightKg: 5_000, target: 1_000_000, correctionHours: 24 } as const;

/** What is wrong between a report's fields, as translation keys by field. A correction is checked as a whole. */
export function harvestProblems(facts: HarvestFacts, now: Moment): Partial<Record<keyof HarvestFacts, string>> {
  const { species, ageClass, category, lat, lng } = facts;
  const unknown = ageClass === UNKNOWN_CLASS;
  return {
    ...(!unknown && !classesOf(species).includes(ageClass) && { ageClass: "ageClass" }),
    ...(unknown && category === "shot" && { ageClass: "ageClassOfShot" }),
    ...(liesInFuture(facts.at, now) && { at: "inFuture" }),
    ...(lat === null && lng !== null && { lat: "required" }),
    ...(lng === null && lat !== null && { lng: "required" }),
  };
}

/** Sets what follows from other fields: a class may imply the sex, and only game found dead can be road kill. */
export function withImplied<Facts extends HarvestFacts>(facts: Facts): Facts {
  return {
    ...facts,
    sex: sexOfClass(facts.species, facts.ageClass) ?? facts.sex,
    roadKill: facts.roadKill && facts.category === "fallen",
  };
}

export function isClosed({ status }: Pick<HarvestReport, "status">): boolean {
  return status === "voided" || status === "dismissed";
}

/** Admins may always correct or void a report, and its author for a day after it arrived. */
export function mayCorrect(
  report: Pick<HarvestReport, "userId" | "createdAt">,
  user: Pick<User, "id" | "role">,
  now: Moment,
): boolean {
  const fresh = millis(now) - millis(report.createdAt) <= HARVEST_LIMITS.correctionHours * HOUR_MS;
  return user.role === "admin" || (report.userId === user.id && fresh);
}
