import type { HuntingCalendar } from "@waidkreis/contracts/rules/season";
import type { HarvestCategory, HarvestTotals } from "@waidkreis/contracts/schemas/harvest";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { only, prepared, type Executor } from "../database";
import { groups } from "../schema/accounts";
import { harvestTallies, type TallyRow } from "../schema/harvest";

export type TallyKey = Pick<TallyRow, "groupId" | "seasonYear" | "species" | "ageClass">;
export type Tally = Omit<TallyRow, "groupId" | "seasonYear">;

const { groupId, seasonYear, species, ageClass, target, shot, fallen, wolfKill } = harvestTallies;
const key = [groupId, seasonYear, species, ageClass];
const tallyColumns = { species, ageClass, target, shot, fallen, wolfKill };
const calendarColumns = { timeZone: groups.timeZone, seasonStartMonth: groups.seasonStartMonth };
const value = sql.placeholder;

function calendarLock(
  mode: "share" | "no key update",
): (tx: Executor, id: string) => Promise<HuntingCalendar | undefined> {
  const statement = prepared((db) =>
    db
      .select(calendarColumns)
      .from(groups)
      .where(eq(groups.id, value("id")))
      .for(mode)
      .prepare(`calendar for ${mode}`),
  );
  return async (tx, id) => (await statement(tx).execute({ id }))[0];
}

/** Reads the group's hunting year and keeps it from changing. Many can hold it at once. */
export const holdCalendar = calendarLock("share");
/** The same, and shuts out every other harvest write of the group. Whoever touches several tallies takes it. */
export const lockHarvest = calendarLock("no key update");

function added(category: HarvestCategory): SQL {
  return sql`${harvestTallies[category]} + ${value(category)}`;
}

/** The placeholders are the fields of `TallyKey` and `HarvestTotals`. */
export function prepareTallyIncrement(
  db: Pick<Executor, "insert">,
  statementName: string,
): { execute(values: Record<string, unknown>): Promise<Tally[]> } {
  return db
    .insert(harvestTallies)
    .values({
      groupId: value("groupId"),
      seasonYear: value("seasonYear"),
      species: value("species"),
      ageClass: value("ageClass"),
      shot: value("shot"),
      fallen: value("fallen"),
      wolfKill: value("wolfKill"),
    })
    .onConflictDoUpdate({
      target: key,
      set: { shot: added("shot"), fallen: added("fallen"), wolfKill: added("wolfKill") },
    })
    .returning(tallyColumns)
    .prepare(statementName);
}

const tallyIncrement = prepared((db) => prepareTallyIncrement(db, "tally_increment"));

/** Racing additions queue on the row, so each sees the sum of all before it. */
export async function addToTally(tx: Executor, line: TallyKey, heads: HarvestTotals): Promise<Tally> {
  return only(await tallyIncrement(tx).execute({ ...line, ...heads }));
}

const talliesOfSeason = prepared((db) =>
  db
    .select(tallyColumns)
    .from(harvestTallies)
    .where(
      and(
        eq(groupId, value("group")),
        eq(seasonYear, value("year")),
        sql`(${target} is not null or ${shot} > 0 or ${fallen} > 0 or ${wolfKill} > 0)`,
      ),
    )
    .prepare("tallies_of_season"),
);

export function listTallies(db: Executor, group: string, year: number): Promise<Tally[]> {
  return talliesOfSeason(db).execute({ group, year });
}

export async function storeTarget(db: Executor, line: TallyKey, heads: number | null): Promise<Tally> {
  return only(
    await db
      .insert(harvestTallies)
      .values({
        groupId: line.groupId,
        seasonYear: line.seasonYear,
        species: line.species,
        ageClass: line.ageClass,
        target: heads,
      })
      .onConflictDoUpdate({ target: key, set: { target: heads } })
      .returning(tallyColumns),
  );
}
