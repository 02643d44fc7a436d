import { hashKey } from "@tanstack/react-query";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { resourceOf, type AnswerOf, type Route, type RouteInput } from "@waidkreis/contracts/routes/route";
import { classKey, countAddedShots, lineFor, overviewOf, withReports } from "@waidkreis/contracts/rules/harvest-totals";
import type { HarvestLine, HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import { updateCachedList } from "./cached-list";
import { findListed, itemsOf, pagesQuery, queryClient, readQuery, type Pages, type Tagged } from "./queries";

const { overview, create, update, book, setTarget } = harvestRoutes;
const SHOT_ADDING_ROUTES: Route[] = [create, update, book];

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

function addCachedShots(shots: HarvestReport, snapshot: ReturnType<typeof getCachedOverviews>): void {
  const input = { query: { season: shots.season } };
  const previousLines = snapshot.get(hashKey(pagesQuery(overview, input).queryKey)) ?? [];
  const expectedShots = lineFor(previousLines, shots).shot + shots.count;
  // A refetch that overlapped the write may already include the shots.
  updateCachedList<HarvestLine>(overview, input, (lines) =>
    lineFor(lines, shots).shot < expectedShots ? withReports(lines, [shots]) : lines,
  );
}

function replaceCachedLine({ season, ...line }: AnswerOf<typeof setTarget>): void {
  updateCachedList<HarvestLine>(overview, { query: { season } }, (lines) =>
    overviewOf([...lines.filter((other) => classKey(other) !== classKey(line)), line]),
  );
}

/**
 * Calls `sendRequest`, and applies the shots or the target that the server accepted to the cached overview. The write
 * leaves the outbox at that moment, so the offline light would otherwise miss it until the next successful refetch.
 */
export async function trackHarvestWrite(
  route: Route,
  input: RouteInput,
  sendRequest: () => Promise<unknown>,
): Promise<unknown> {
  if (route === setTarget) {
    const line = (await sendRequest()) as AnswerOf<typeof setTarget>;
    replaceCachedLine(line);
    return line;
  }
  if (!SHOT_ADDING_ROUTES.includes(route)) return sendRequest();

  const previous = route === create ? undefined : findCachedReport(String(input.params?.id));
  const snapshot = getCachedOverviews();
  const report = (await sendRequest()) as HarvestReport;
  const count = countAddedShots(previous, report);
  if (count > 0) addCachedShots({ ...report, count }, snapshot);
  return report;
}
