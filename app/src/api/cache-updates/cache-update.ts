import type { Route, RouteInput } from "@waidkreis/contracts/routes/route";
import { itemsOf, pagesQuery, queryClient, type Pages } from "../queries";

/** Called before the request is sent. Returns the function that applies the response to the cache. */
export type CacheUpdate<Response> = (input: RouteInput) => (response: Response) => void;

/** Replaces the items of an unpaged list, if it is cached. */
export function updateCachedList<Item>(route: Route, input: RouteInput, updateItems: (items: Item[]) => Item[]): void {
  const { queryKey } = pagesQuery(route, input);
  const state = queryClient.getQueryState<Pages>(queryKey);
  if (!state?.data) return;
  // The page has no ETag, so that the next refetch replaces it. It keeps the age of the server's last response.
  const page = { answer: { items: updateItems(itemsOf(state.data) as Item[]), nextCursor: null } };
  queryClient.setQueryData<Pages>(queryKey, { pages: [page], pageParams: [null] }, { updatedAt: state.dataUpdatedAt });
}
