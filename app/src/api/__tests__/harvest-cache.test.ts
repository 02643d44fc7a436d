import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { trackHarvestWrite } from "../harvest-cache";
import { pagesQuery, queryClient, readQuery } from "../queries";

const SEASON = "2026/27";
const YEARLING = { species: "roeDeer", ageClass: "yearling" };
const LINE = { ...YEARLING, target: 10, shot: 7, fallen: 0, wolfKill: 0, light: "green" };
const REPORT = { ...YEARLING, id: "report", season: SEASON, category: "shot", count: 1, status: "booked" };
const { queryKey } = pagesQuery(harvestRoutes.overview, { query: { season: SEASON } });

function cacheLine(line) {
  const page = { answer: { items: [line], nextCursor: null }, etag: "etag" };
  queryClient.setQueryData(queryKey, { pages: [page], pageParams: [null] }, { updatedAt: 1_000 });
}

const getCachedPage = () => queryClient.getQueryData(queryKey).pages[0];

beforeEach(() => cacheLine(LINE));
afterEach(() => queryClient.clear());

test("an accepted shot changes the cached light", async () => {
  await trackHarvestWrite(harvestRoutes.create, {}, async () => REPORT);
  expect(getCachedPage()).toEqual({ answer: { items: [{ ...LINE, shot: 8, light: "amber" }], nextCursor: null } });
});

test("an accepted shot does not make the cached count look newer", async () => {
  await trackHarvestWrite(harvestRoutes.create, {}, async () => REPORT);
  expect(queryClient.getQueryState(queryKey).dataUpdatedAt).toBe(1_000);
});

test("a shot counts once if a concurrent refetch already includes it", async () => {
  await trackHarvestWrite(harvestRoutes.create, {}, async () => {
    cacheLine({ ...LINE, shot: 8 });
    return REPORT;
  });
  expect(getCachedPage().answer.items).toMatchObject([{ shot: 8 }]);
});

test("a shot that waits for the admins does not count", async () => {
  await trackHarvestWrite(harvestRoutes.create, {}, async () => ({ ...REPORT, status: "waiting" }));
  expect(getCachedPage().answer.items).toEqual([LINE]);
});

test("a correction adds only the difference", async () => {
  const input = { params: { id: REPORT.id } };
  queryClient.setQueryData(readQuery(harvestRoutes.get, input).queryKey, { answer: REPORT });
  await trackHarvestWrite(harvestRoutes.update, input, async () => ({ ...REPORT, count: 3 }));
  expect(getCachedPage().answer.items).toMatchObject([{ shot: 9 }]);
});

test("an accepted target replaces the cached one", async () => {
  await trackHarvestWrite(harvestRoutes.setTarget, {}, async () => ({ ...LINE, season: SEASON, target: 7 }));
  expect(getCachedPage().answer.items).toEqual([{ ...LINE, target: 7, light: "red" }]);
});
