import { harvestProblems, withImplied } from "@waidkreis/contracts/rules/harvest-report";
import type { GameClass } from "@waidkreis/contracts/rules/harvest-totals";
import { ANY_CLASS, classesOf, type Species } from "@waidkreis/contracts/rules/species";
import { clockOf, dayOf, instantAt, iso } from "@waidkreis/contracts/rules/time";
import { clock, day, instant } from "@waidkreis/contracts/schemas/common";
import { harvestFacts, type HarvestFacts } from "@waidkreis/contracts/schemas/harvest";
import * as z from "zod";

/** `origin` is the instant that the form began with. */
const whenFields = z.object({ origin: instant, day, clock });
const formFields = harvestFacts
  .omit({ at: true })
  .extend({ ...whenFields.shape, ageClass: z.string().min(1, "ageClass") });

type When = z.infer<typeof whenFields>;
export type ReportValues = z.infer<typeof formFields>;

// Day and clock lose the seconds, and which of the two hours it was when the clocks went back.
function instantOf(when: When, timeZone: string): string {
  const untouched = when.day === dayOf(when.origin, timeZone) && when.clock === clockOf(when.origin, timeZone);
  return untouched ? when.origin : instantAt(when.day, when.clock, timeZone);
}

/** The instant in a form that is still being filled in. */
export function instantSoFar(when: When, timeZone: string): string {
  return whenFields.safeParse(when).success ? instantOf(when, timeZone) : when.origin;
}

export function reportFormSchema(timeZone: string): z.ZodType<HarvestFacts, ReportValues> {
  const schema = formFields.transform(({ origin, day, clock, ...fields }, context) => {
    const facts = withImplied({ ...fields, at: instantOf({ origin, day, clock }, timeZone) });
    const whenField = day > dayOf(Date.now(), timeZone) ? "day" : "clock";
    for (const [field, message] of Object.entries(harvestProblems(facts, Date.now())))
      context.addIssue({ code: "custom", message, path: [field === "at" ? whenField : field] });
    return facts;
  });
  return schema as z.ZodType<HarvestFacts, ReportValues>;
}

export function valuesOf({ at, ...facts }: HarvestFacts, timeZone: string): ReportValues {
  return { ...facts, origin: at, day: dayOf(at, timeZone), clock: clockOf(at, timeZone) };
}

export function isPlannedByAge(species: Species): boolean {
  return !classesOf(species).includes(ANY_CLASS);
}

/** The wished class if the species has it. Otherwise none is chosen, unless there is no choice. */
export function startingClass(species: Species, wished = ""): string {
  if (classesOf(species).includes(wished)) return wished;
  return isPlannedByAge(species) ? "" : ANY_CLASS;
}

export function freshShot({ species, ageClass }: GameClass, territoryId: string | undefined): HarvestFacts {
  return { ...harvestFacts.parse({ species, territoryId, category: "shot", at: iso(Date.now()) }), ageClass };
}
