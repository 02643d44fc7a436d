import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import type { Route, RouteInput } from "@waidkreis/contracts/routes/route";
import { routeTable } from "@waidkreis/contracts/routes/table";
import type { CacheUpdate } from "./cache-updates/cache-update";
import { addShots, replaceTarget } from "./cache-updates/harvest";
import { addReservation, removeReservation } from "./cache-updates/reservations";
import { getSessionToken, request } from "./client";
import { queryClient, readQuery, type Tagged } from "./queries";

const CACHE_UPDATES = new Map<Route, CacheUpdate<never>>([
  [harvestRoutes.create, addShots],
  [harvestRoutes.update, addShots],
  [harvestRoutes.book, addShots],
  [harvestRoutes.setTarget, replaceTarget],
  [reservationRoutes.create, addReservation],
  [reservationRoutes.cancel, removeReservation],
]);

const RECORD_ROUTES = routeTable.filter(({ method, path }) => method === "GET" && path.endsWith("/:id"));

/** Sends a request and applies its response to the cache, because the connection may drop before the next refetch. */
export async function sendAndCache(route: Route, input: RouteInput = {}, token = getSessionToken()): Promise<unknown> {
  const applyResponse = CACHE_UPDATES.get(route)?.(input);
  const { data } = await request(route, input, { token });
  // After a sign-out, the cache belongs to the next user.
  if (token !== getSessionToken()) return data;

  applyResponse?.(data as never);
  const recordRoute = RECORD_ROUTES.find(({ response }) => response === route.response);
  if (recordRoute) {
    queryClient.setQueryData<Tagged>(readQuery(recordRoute, { params: { id: data.id } }).queryKey, { answer: data });
  }
  return data;
}
