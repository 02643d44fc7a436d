import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { seasonOf } from "@waidkreis/contracts/rules/season";
import type { FastifyReply } from "fastify";
import type { Context } from "../../core/context";
import { listCsv, overviewCsv } from "../../core/factories/harvest-csv-factory";
import { reportResponse } from "../../core/factories/harvest-factory";
import { listPdf } from "../../core/factories/harvest-pdf-factory";
import { HARVEST_WORDS } from "../../core/factories/harvest-words";
import { wholeList } from "../../core/factories/list-factory";
import {
  compileList,
  listReports,
  readOverview,
  readReport,
  readStatistics,
} from "../../core/services/harvest-reading-service";
import { correctReport, decideShot, fileReport, voidReport } from "../../core/services/harvest-service";
import { copyTargets, setTarget } from "../../core/services/tally-service";
import { writePdf } from "../../infrastructure/pdf/pdf-writer";
import { listRevisions } from "../../infrastructure/repositories/harvest-repository";
import type { Router } from "../router";

const MEDIA_TYPES = { csv: "text/csv; charset=utf-8", pdf: "application/pdf" };

function asDownload(reply: FastifyReply, title: string, season: string, extension: keyof typeof MEDIA_TYPES): void {
  const name = encodeURIComponent(`${title} ${season.replace("/", "-")}.${extension}`);
  reply.type(MEDIA_TYPES[extension]).header("content-disposition", `attachment; filename*=UTF-8''${name}`);
}

export function harvestController({ handle }: Router, context: Context): void {
  const { db } = context;

  handle(harvestRoutes.list, ({ actor, query }) => listReports(context, actor, query));
  handle(harvestRoutes.get, async ({ actor, params }) => reportResponse(await readReport(db, actor, params.id), actor));
  handle(harvestRoutes.create, ({ actor, body }) => fileReport(context, actor, body));
  handle(harvestRoutes.update, ({ actor, params, body }) => correctReport(context, actor, params.id, body));
  handle(harvestRoutes.remove, ({ actor, params }) => voidReport(context, actor, params.id));
  handle(harvestRoutes.book, ({ actor, params, body }) => decideShot(context, actor, params.id, "booked", body.target));
  handle(harvestRoutes.dismiss, ({ actor, params }) => decideShot(context, actor, params.id, "dismissed"));
  handle(harvestRoutes.overview, async ({ actor, query }) =>
    wholeList(await readOverview(context, actor, query.season)),
  );
  handle(harvestRoutes.statistics, ({ actor, query }) => readStatistics(context, actor, query.season));
  handle(harvestRoutes.setTarget, async ({ actor, body }) => ({ ...body, ...(await setTarget(context, actor, body)) }));
  handle(harvestRoutes.copyTargets, async ({ actor, body }) => ({
    copied: await copyTargets(context, actor, body.season),
  }));

  handle(harvestRoutes.revisions, async ({ actor, params }) => {
    const { id } = await readReport(db, actor, params.id);
    return wholeList(await listRevisions(db, id));
  });

  handle(harvestRoutes.overviewCsv, async ({ actor, query, reply }) => {
    const { season = seasonOf(context.now(), actor) } = query;
    const lines = await readOverview(context, actor, season);
    asDownload(reply, HARVEST_WORDS[actor.language].overview, season, "csv");
    return overviewCsv(lines, season, actor.language);
  });

  handle(harvestRoutes.listCsv, async ({ actor, query, reply }) => {
    const list = await compileList(context, actor, query);
    asDownload(reply, HARVEST_WORDS[actor.language].list, list.season, "csv");
    return listCsv(list);
  });

  handle(harvestRoutes.listPdf, async ({ actor, query, reply }) => {
    const list = await compileList(context, actor, query);
    const pdf = await writePdf(listPdf(list));
    asDownload(reply, HARVEST_WORDS[actor.language].list, list.season, "pdf");
    return pdf;
  });
}
