import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import { configureApi } from "../client";
import { itemsOf, pagesQuery, queryClient, readQuery } from "../queries";
import { sendAndCache } from "../write-through";

const SEASON = "2026/27";
const YEARLING = { species: "roeDeer", ageClass: "yearling" };
const LINE = { ...YEARLING, target: 10, shot: 7, fallen: 0, wolfKill: 0, light: "green" };
const REPORT = { ...YEARLING, id: "report", season: SEASON, category: "shot", count: 1, status: "booked" };
const { queryKey } = pagesQuery(harvestRoutes.overview, { query: { season: SEASON } });

let sessionToken = "first-user";

function cacheList(listKey, items) {
  const page = { answer: { items, nextCursor: null }, etag: "etag" };
  queryClient.setQueryData(listKey, { pages: [page], pageParams: [null] }, { updatedAt: 1_000 });
}

function sendWithResponse(route, input, createResponse) {
  const adapter = async () => ({ status: 200, headers: {}, data: createResponse() });
  configureApi({ serverUrl: "", adapter, token: () => sessionToken, onReachable: jest.fn() });
  return sendAndCache(route, input);
}

const cacheLine = (line) => cacheList(queryKey, [line]);
const getCachedPage = () => queryClient.getQueryData(queryKey).pages[0];

beforeEach(() => cacheLine(LINE));
afterEach(() => queryClient.clear());

test("an accepted shot changes the cached light", async () => {
  await sendWithResponse(harvestRoutes.create, {}, () => REPORT);
  expect(getCachedPage()).toEqual({ answer: { items: [{ ...LINE, shot: 8, light: "amber" }], nextCursor: null } });
});

test("an accepted shot does not make the cached count look newer", async () => {
  await sendWithResponse(harvestRoutes.create, {}, () => REPORT);
  expect(queryClient.getQueryState(queryKey).dataUpdatedAt).toBe(1_000);
});

test("a shot counts once if a concurrent refetch already includes it", async () => {
  await sendWithResponse(harvestRoutes.create, {}, () => {
    cacheLine({ ...LINE, shot: 8 });
    return REPORT;
  });
  expect(getCachedPage().answer.items).toMatchObject([{ shot: 8 }]);
});

test("a shot that waits for the admins does not count", async () => {
  await sendWithResponse(harvestRoutes.create, {}, () => ({ ...REPORT, status: "waiting" }));
  expect(getCachedPage().answer.items).toEqual([LINE]);
});

test("a correction adds only the difference", async () => {
  const input = { params: { id: REPORT.id } };
  queryClient.setQueryData(readQuery(harvestRoutes.get, input).queryKey, { answer: REPORT });
  await sendWithResponse(harvestRoutes.update, input, () => ({ ...REPORT, count: 3 }));
  expect(getCachedPage().answer.items).toMatchObject([{ shot: 9 }]);
});

test("an accepted target replaces the cached one", async () => {
  await sendWithResponse(harvestRoutes.setTarget, {}, () => ({ ...LINE, season: SEASON, target: 7 }));
  expect(getCachedPage().answer.items).toEqual([{ ...LINE, target: 7, light: "red" }]);
});

test("a record in a response is cached under its own route", async () => {
  const input = { params: { id: REPORT.id } };
  await sendWithResponse(harvestRoutes.dismiss, input, () => REPORT);
  expect(queryClient.getQueryData(readQuery(harvestRoutes.get, input).queryKey)).toEqual({ answer: REPORT });
});

test("a response that arrives after a change of user is not cached", async () => {
  queryClient.clear();
  await sendWithResponse(harvestRoutes.create, {}, () => {
    sessionToken = "second-user";
    return REPORT;
  });
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test("a cancelled reservation leaves the cached list", async () => {
  const listKey = pagesQuery(reservationRoutes.ofGroup).queryKey;
  cacheList(listKey, [{ id: "cancelled" }, { id: "other" }]);
  await sendWithResponse(reservationRoutes.cancel, { params: { id: "cancelled" } }, () => ({ ok: true }));
  expect(itemsOf(queryClient.getQueryData(listKey))).toEqual([{ id: "other" }]);
});
