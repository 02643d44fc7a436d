import { harvestProblems, isClosed, mayCorrect, withImplied } from "@waidkreis/contracts/rules/harvest-report";
import { totalsOf } from "@waidkreis/contracts/rules/harvest-totals";
import { seasonYearOf, type HuntingCalendar } from "@waidkreis/contracts/rules/season";
import { iso } from "@waidkreis/contracts/rules/time";
import {
  factsUnlike,
  type HarvestFacts,
  type HarvestReport,
  type HarvestRevision,
  type NewHarvestReport,
} from "@waidkreis/contracts/schemas/harvest";
import type { Executor } from "../../infrastructure/database";
import {
  findTerritoryName,
  insertAndCountReport,
  insertRevision,
  reportRecords,
  type NamedReport,
} from "../../infrastructure/repositories/harvest-repository";
import { holdCalendar, lockHarvest } from "../../infrastructure/repositories/tally-repository";
import { listAdminIds } from "../../infrastructure/repositories/user-repository";
import type { Actor, Context } from "../context";
import { reportResponse } from "../factories/harvest-factory";
import { found, invalid, Refusal } from "../refusal";
import { createOnce } from "./create-once";
import { readReport } from "./harvest-reading-service";
import { tell, withdrawNotices } from "./notice-service";
import { getQuotaRefusal, raiseTarget, recount } from "./tally-service";

type Settled = HarvestFacts & Pick<NamedReport, "seasonYear">;
type Action = HarvestRevision["action"];
/** Returns the report as it shall be. */
type Revise = (tx: Executor, report: NamedReport, calendar: HuntingCalendar) => Promise<NamedReport>;

function settle(facts: HarvestFacts, calendar: HuntingCalendar, now: Date): Settled {
  const problems = harvestProblems(facts, now);
  if (Object.keys(problems).length > 0) throw invalid(problems);
  return { ...withImplied(facts), at: iso(facts.at), seasonYear: seasonYearOf(facts.at, calendar) };
}

async function nameOfTerritory(tx: Executor, { groupId }: Actor, id: string | null): Promise<string | null> {
  const name = id && (await findTerritoryName(tx, groupId, id));
  if (name === undefined) throw new Refusal("territoryUnknown");
  return name;
}

function tellOfShot(
  tx: Executor,
  actor: Actor,
  kind: "shotPassedOn" | "shotBooked" | "shotDismissed",
  { id, groupId, species, at }: NamedReport,
  userIds: (string | null)[],
): Promise<void> {
  const others = userIds.filter((userId) => userId !== null).filter((userId) => userId !== actor.id);
  return tell(tx, others, { groupId, kind, targetId: id, title: species, at });
}

export async function fileReport(
  context: Context,
  actor: Actor,
  { id, passOn, ...facts }: NewHarvestReport,
): Promise<HarvestReport> {
  const stored = await createOnce(context, actor, {
    kind: "harvest",
    id,
    find: (tx, reportId) => readReport(tx, actor, reportId),
    async create(tx, reportId) {
      const now = context.now();
      const report: NamedReport = {
        ...settle(facts, found(await holdCalendar(tx, actor.groupId)), now),
        id: reportId,
        groupId: actor.groupId,
        userId: actor.id,
        userName: actor.displayName,
        territoryName: await nameOfTerritory(tx, actor, facts.territoryId),
        status: "booked",
        createdAt: iso(now),
      };
      const increments = totalsOf(report);
      // Runs last because the tally row stays locked until the commit.
      const tally = await insertAndCountReport(tx, report, increments);
      const refusal = getQuotaRefusal(tally, increments.shot);
      if (!refusal) return report;
      if (!passOn) throw refusal;

      const waiting: NamedReport = { ...report, status: "waiting" };
      await recount(tx, report, waiting);
      await reportRecords.update(tx, actor.groupId, reportId, { status: waiting.status });
      await tellOfShot(tx, actor, "shotPassedOn", waiting, await listAdminIds(tx, actor.groupId));
      return waiting;
    },
  });
  return reportResponse(stored, actor);
}

/** The one way in which a stored report changes: past the quota check, and into its history. A repeat changes nothing. */
function reviseReport(
  context: Context,
  actor: Actor,
  id: string,
  action: Action,
  revise: Revise,
): Promise<HarvestReport> {
  const { groupId } = actor;
  return context.db.transaction(async (tx) => {
    const calendar = found(await lockHarvest(tx, groupId));
    const report = await readReport(tx, actor, id);
    const revised = await revise(tx, report, calendar);
    const [before, after] = [factsUnlike(report, revised), factsUnlike(revised, report)];
    if (revised.status !== report.status || Object.keys(after).length > 0) {
      if (isClosed(report)) throw new Refusal("harvestReportClosed");
      if (!mayCorrect(report, actor, context.now())) throw new Refusal("correctionTooLate");
      const refusal = await recount(tx, report, revised);
      if (refusal) throw refusal;
      const { status, seasonYear, territoryName } = revised;
      await reportRecords.update(tx, groupId, id, { ...after, status, seasonYear, territoryName });
      await insertRevision(tx, {
        groupId,
        reportId: id,
        userId: actor.id,
        action,
        before,
        after,
        createdAt: iso(context.now()),
      });
    }
    return reportResponse(revised, calendar);
  });
}

export function correctReport(
  context: Context,
  actor: Actor,
  id: string,
  changes: Partial<HarvestFacts>,
): Promise<HarvestReport> {
  return reviseReport(context, actor, id, "corrected", async (tx, report, calendar) => {
    const facts = settle({ ...report, ...changes }, calendar, context.now());
    const moved = facts.territoryId !== report.territoryId;
    const territoryName = moved ? await nameOfTerritory(tx, actor, facts.territoryId) : report.territoryName;
    const corrected = { ...report, ...facts, territoryName };
    if (report.status !== "waiting" || facts.category === "shot") return corrected;
    // Only shots need the admins' decision.
    await withdrawNotices(tx, [id]);
    return { ...corrected, status: "booked" };
  });
}

export async function voidReport(context: Context, actor: Actor, id: string): Promise<void> {
  await reviseReport(context, actor, id, "voided", async (tx, report) => {
    await withdrawNotices(tx, [id]);
    return { ...report, status: "voided" };
  });
}

export function decideShot(
  context: Context,
  actor: Actor,
  id: string,
  status: "booked" | "dismissed",
  target?: number | null,
): Promise<HarvestReport> {
  return reviseReport(context, actor, id, status, async (tx, report) => {
    if (report.status === status) return report;
    if (report.status !== "waiting") throw new Refusal("shotDecided");
    if (target) await raiseTarget(tx, report, target);
    await withdrawNotices(tx, [id]);
    await tellOfShot(tx, actor, status === "booked" ? "shotBooked" : "shotDismissed", report, [report.userId]);
    return { ...report, status };
  });
}
