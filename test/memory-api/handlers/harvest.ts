import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { harvestProblems, isClosed, mayCorrect, withImplied } from "@waidkreis/contracts/rules/harvest-report";
import {
  addedShots,
  classKey,
  lineFor,
  sumTotals,
  totalsOf,
  withReports,
} from "@waidkreis/contracts/rules/harvest-totals";
import { seasonLabel, seasonOf, yearOfSeason } from "@waidkreis/contracts/rules/season";
import { millis, zoned } from "@waidkreis/contracts/rules/time";
import { admitsShots, headsFree } from "@waidkreis/contracts/rules/traffic-light";
import {
  factsUnlike,
  type HarvestLine,
  type HarvestRevision,
  type HarvestStatistics,
  type HarvestTarget,
} from "@waidkreis/contracts/schemas/harvest";
import { defineCollectionHandlers } from "../collection-handlers";
import type { Database, HarvestReportRow } from "../database";
import { assertNoFieldErrors, HttpError } from "../http-error";
import { defineHandler, toList, type CallerContext, type RouteHandler } from "../route-handler";

function getPreviousSeason(database: Database, season: string): string {
  return seasonLabel(yearOfSeason(season) - 1, database.getGroup());
}

function listTargets(database: Database, season: string): HarvestTarget[] {
  return database.harvestTargets.list((row) => row.season === season && row.target !== null);
}

function saveTarget(database: Database, target: HarvestTarget): void {
  database.harvestTargets.save({ ...target, id: `${target.season}:${classKey(target)}` });
}

function listBookedReports(database: Database, season: string): HarvestReportRow[] {
  return database.harvestReports.list((report) => report.season === season && report.status === "booked");
}

function getOverview(database: Database, season: string): HarvestLine[] {
  const targetLines = listTargets(database, season).map((row) => ({ ...lineFor([], row), target: row.target }));
  return withReports(targetLines, listBookedReports(database, season));
}

function listMonthlyShots(database: Database, season: string): HarvestStatistics["thisSeason"] {
  return listBookedReports(database, season)
    .filter(({ category }) => category === "shot")
    .map((report) => ({
      ...report,
      shot: report.count,
      month: zoned(report.at, database.getGroup().timeZone).getMonth() + 1,
    }));
}

/** Validates `report` and sets the fields that derive from others. */
function normalizeReport(
  { database, now }: CallerContext,
  report: Omit<HarvestReportRow, "season" | "territoryName">,
): HarvestReportRow {
  assertNoFieldErrors(harvestProblems(report, now));
  const territoryName = database.territories.find(report.territoryId)?.name ?? null;
  return { ...withImplied(report), territoryName, season: seasonOf(report.at, database.getGroup()) };
}

function findQuotaError(
  database: Database,
  report: HarvestReportRow,
  previousReport?: HarvestReportRow,
): HttpError | undefined {
  const addedShotCount = addedShots(
    previousReport && { ...previousReport, seasonYear: yearOfSeason(previousReport.season) },
    { ...report, seasonYear: yearOfSeason(report.season) },
  );
  const line = lineFor(getOverview(database, report.season), report);
  if (line.target === null || admitsShots(line, addedShotCount)) return undefined;
  return new HttpError("targetExceeded", { shot: line.shot, target: line.target, free: headsFree(line) });
}

function reviseReport(
  context: CallerContext,
  previousReport: HarvestReportRow,
  action: HarvestRevision["action"],
  changes: Partial<HarvestReportRow>,
): HarvestReportRow {
  const { database, user, now } = context;
  if (isClosed(previousReport)) throw new HttpError("harvestReportClosed");
  if (!mayCorrect(previousReport, user, now)) throw new HttpError("correctionTooLate");
  const report = normalizeReport(context, { ...previousReport, ...changes });
  if (report.status === "waiting" && report.category !== "shot") report.status = "booked";
  const quotaError = findQuotaError(database, report, previousReport);
  if (quotaError) throw quotaError;

  const diff = { before: factsUnlike(previousReport, report), after: factsUnlike(report, previousReport) };
  const revision = { ...diff, id: report.revisions.length + 1, action, userName: user.displayName, createdAt: now };
  return database.harvestReports.save({ ...report, revisions: [...report.revisions, revision] });
}

function getWaitingReport(database: Database, id: string): HarvestReportRow {
  const report = database.harvestReports.get(id);
  if (report.status !== "waiting") throw new HttpError("shotDecided");
  return report;
}

export const harvestHandlers: RouteHandler[] = [
  ...defineCollectionHandlers(harvestRoutes, {
    getTable: ({ harvestReports }) => harvestReports,
    createRow(context, keys) {
      const { database, body, user, now } = context;
      const author = { userId: user.id, userName: user.displayName };
      const report = normalizeReport(context, {
        ...body,
        ...keys,
        ...author,
        status: "booked",
        createdAt: now,
        revisions: [],
      });
      const quotaError = findQuotaError(database, report);
      if (quotaError && !body.passOn) throw quotaError;
      if (quotaError) report.status = "waiting";
      return report;
    },
    updateRow: (report, context) => reviseReport(context, report, "corrected", context.body),
    removeRow: (report, context) => reviseReport(context, report, "voided", { status: "voided" }),
    isVisible: ({ userId }, { user }) => user.role === "admin" || userId === user.id,
    selectRows(reports, { query, user }) {
      const filterFields = (["season", "territoryId", "species", "category"] as const).filter((field) => query[field]);
      return reports
        .filter((report) => filterFields.every((field) => report[field] === query[field]))
        .filter(({ status }) => query.status === "any" || status === query.status)
        .filter(({ userId }) => query.author === "anyone" || userId === user.id)
        .sort((left, right) => millis(right.at) - millis(left.at));
    },
  }),

  defineHandler(harvestRoutes.revisions, ({ database, params }) =>
    toList(database.harvestReports.get(params.id).revisions),
  ),

  defineHandler(harvestRoutes.book, (context) => {
    const { database, params, body } = context;
    const report = getWaitingReport(database, params.id);
    const { season, species, ageClass } = report;
    if (body.target) saveTarget(database, { season, species, ageClass, target: body.target });
    return reviseReport(context, report, "booked", { status: "booked" });
  }),

  defineHandler(harvestRoutes.dismiss, (context) =>
    reviseReport(context, getWaitingReport(context.database, context.params.id), "dismissed", { status: "dismissed" }),
  ),

  defineHandler(harvestRoutes.setTarget, ({ database, body }) => {
    saveTarget(database, body);
    return { ...lineFor(getOverview(database, body.season), body), season: body.season };
  }),

  defineHandler(harvestRoutes.copyTargets, ({ database, body: { season } }) => {
    const overview = getOverview(database, season);
    const previousTargets = listTargets(database, getPreviousSeason(database, season));
    const missingTargets = previousTargets.filter((row) => lineFor(overview, row).target === null);
    for (const row of missingTargets) saveTarget(database, { ...row, season });
    return { copied: missingTargets.length };
  }),

  defineHandler(harvestRoutes.overview, ({ database, query, now }) =>
    toList(getOverview(database, query.season ?? seasonOf(now, database.getGroup()))),
  ),

  defineHandler(harvestRoutes.statistics, ({ database, query, now }) => {
    const season = query.season ?? seasonOf(now, database.getGroup());
    const reports = listBookedReports(database, season);
    const territoryNamesById = new Map(reports.map((report) => [report.territoryId, report.territoryName]));
    return {
      thisSeason: listMonthlyShots(database, season),
      lastSeason: listMonthlyShots(database, getPreviousSeason(database, season)),
      territories: [...territoryNamesById].map(([territoryId, territoryName]) => ({
        territoryId,
        territoryName,
        ...sumTotals(reports.filter((report) => report.territoryId === territoryId).map(totalsOf)),
      })),
    };
  }),
];
