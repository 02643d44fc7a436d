import { hashKey } from "@tanstack/react-query";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { resourceOf, type AnswerOf } from "@waidkreis/contracts/routes/route";
import { classKey, countAddedShots, lineFor, overviewOf, withReports } from "@waidkreis/contracts/rules/harvest-totals";
import type { HarvestLine, HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import { findListed, itemsOf, pagesQuery, queryClient, readQuery, type Pages, type Tagged } from "../queries";
import { updateCachedList, type CacheUpdate } from "./cache-update";

const { overview } = harvestRoutes;

export function findCachedReport(id: string): HarvestReport | undefined {
  const listed = findListed(harvestRoutes.list, id)?.record as HarvestReport | undefined;
  const { queryKey } = readQuery(harvestRoutes.get, { params: { id } });
  return listed ?? queryClient.getQueryData<Tagged<HarvestReport>>(queryKey)?.answer;
}

/** The lines of each cached season, by query hash. */
function getCachedOverviews(): Map<string, HarvestLine[] | undefined> {
  const queries = queryClient.getQueriesData<Pages>({ queryKey: [resourceOf(overview), overview.path] });
  return new Map(queries.map(([queryKey, data]) => [hashKey(queryKey), data && (itemsOf(data) as HarvestLine[])]));
}

/** An accepted shot leaves the outbox, so the offline light would otherwise miss it. */
export const addShots: CacheUpdate<HarvestReport> = ({ params }) => {
  const previousReport = params && findCachedReport(String(params.id));
  const previousOverviews = getCachedOverviews();

  return (report) => {
    const count = countAddedShots(previousReport, report);
    if (count <= 0) return;
    const input = { query: { season: report.season } };
    const previousLines = previousOverviews.get(hashKey(pagesQuery(overview, input).queryKey)) ?? [];
    const expectedShots = lineFor(previousLines, report).shot + count;
    // A refetch that overlapped the write may already include the shots.
    updateCachedList<HarvestLine>(overview, input, (lines) =>
      lineFor(lines, report).shot < expectedShots ? withReports(lines, [{ ...report, count }]) : lines,
    );
  };
};

export const replaceTarget: CacheUpdate<AnswerOf<typeof harvestRoutes.setTarget>> = () => (line) =>
  updateCachedList<HarvestLine>(overview, { query: { season: line.season } }, (lines) =>
    overviewOf([...lines.filter((other) => classKey(other) !== classKey(line)), line]),
  );
