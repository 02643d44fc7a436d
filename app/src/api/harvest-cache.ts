import { hashKey } from "@tanstack/react-query";
import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { resourceOf, type Route, type RouteInput } from "@waidkreis/contracts/routes/route";
import { countAddedShots, lineFor, withReports } from "@waidkreis/contracts/rules/harvest-totals";
import type { HarvestLine, HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import { findListed, itemsOf, pagesQuery, queryClient, readQuery, type Pages, type Tagged } from "./queries";

const { overview, create, update, book } = harvestRoutes;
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
  const { queryKey } = pagesQuery(overview, { query: { season: shots.season } });
  const lines = getCachedOverviews().get(hashKey(queryKey));
  const previousLines = snapshot.get(hashKey(queryKey));
  if (!lines || !previousLines) return;
  // A refetch that overlapped the write may already include the shots.
  if (lineFor(lines, shots).shot >= lineFor(previousLines, shots).shot + shots.count) return;

  // The page has no ETag, so that the next refetch replaces it. Its age stays that of the server's last count.
  const page = { answer: { items: withReports(lines, [shots]), nextCursor: null } };
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.setQueryData<Pages>(queryKey, { pages: [page], pageParams: [null] }, { updatedAt });
}

/**
 * Calls `sendRequest`, and adds any shots that the server accepted to the cached overview. They leave the outbox at
 * that moment, so the offline light would otherwise miss them if the connection drops before the next refetch.
 */
export async function trackAcceptedShots(
  route: Route,
  input: RouteInput,
  sendRequest: () => Promise<unknown>,
): Promise<unknown> {
  if (!SHOT_ADDING_ROUTES.includes(route)) return sendRequest();
  const previous = route === create ? undefined : findCachedReport(String(input.params?.id));
  const snapshot = getCachedOverviews();
  const report = (await sendRequest()) as HarvestReport;
  const count = countAddedShots(previous, report);
  if (count > 0) addCachedShots({ ...report, count }, snapshot);
  return report;
}
