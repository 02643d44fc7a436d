import * as z from "zod";
import { HARVEST_LIMITS } from "../rules/harvest-report";
import { byId, listOf } from "../schemas/common";
import {
  booking,
  harvestChanges,
  harvestFilter,
  harvestLine,
  harvestListQuery,
  harvestReport,
  harvestRevision,
  harvestStatistics,
  harvestTarget,
  newHarvestReport,
  seasonQuery,
  targetSeason,
} from "../schemas/harvest";
import { collection, route, type Refusals } from "./route";

const outdates = ["waiting"];
const decision = {
  method: "POST",
  access: "admin",
  params: byId,
  response: harvestReport,
  queues: true,
  outdates,
} as const;
const planning = { access: "admin", queues: true, outdates: ["checklist"] } as const;
const csv = { method: "GET", access: "admin", serves: "text/csv" } as const;

export const harvestRoutes = {
  ...collection({
    path: "/harvest/reports",
    read: "member",
    write: "member",
    record: harvestReport,
    create: newHarvestReport,
    update: harvestChanges,
    query: harvestFilter,
    outdates,
  }),
  revisions: route({
    method: "GET",
    path: "/harvest/reports/:id/revisions",
    access: "member",
    params: byId,
    response: listOf(harvestRevision),
  }),
  book: route({ ...decision, path: "/harvest/reports/:id/book", body: booking }),
  dismiss: route({ ...decision, path: "/harvest/reports/:id/dismiss" }),
  setTarget: route({
    ...planning,
    method: "PUT",
    path: "/harvest/targets",
    body: harvestTarget,
    response: harvestLine.extend(targetSeason.shape),
  }),
  copyTargets: route({
    ...planning,
    method: "POST",
    path: "/harvest/targets/copy",
    body: targetSeason,
    response: z.object({ copied: z.int() }),
  }),
  overview: route({
    method: "GET",
    path: "/harvest/overview",
    access: "member",
    query: seasonQuery,
    response: listOf(harvestLine),
  }),
  statistics: route({
    method: "GET",
    path: "/harvest/statistics",
    access: "admin",
    query: seasonQuery,
    response: harvestStatistics,
  }),
  overviewCsv: route({ ...csv, path: "/harvest/overview.csv", query: seasonQuery }),
  listCsv: route({ ...csv, path: "/harvest/reports.csv", query: harvestListQuery }),
  listPdf: route({ ...csv, path: "/harvest/reports.pdf", query: harvestListQuery, serves: "application/pdf" }),
};

export const harvestRefusals = {
  targetExceeded: [409, "This would exceed the target: {shot} of {target} are shot, {free} free."],
  correctionTooLate: [403, `After ${HARVEST_LIMITS.correctionHours} hours only an admin can change a report.`],
  harvestReportClosed: [409, "This report has been voided or dismissed."],
  territoryUnknown: [404, "The group has no such territory."],
  shotDecided: [409, "This shot no longer waits for a decision."],
} as const satisfies Refusals;
