import type { Route, RouteInput } from "@waidkreis/contracts/routes/route";
import { itemsOf, pagesQuery, queryClient, type Pages } from "./queries";

/** Applies a write's result to a cached unpaged list, in case the connection drops before the next refetch. */
export function updateCachedList<Item>(route: Route, input: RouteInput, updateItems: (items: Item[]) => Item[]): void {
  const { queryKey } = pagesQuery(route, input);
  const state = queryClient.getQueryState<Pages>(queryKey);
  if (!state?.data) return;
  // The page has no ETag, so that the next refetch replaces it. It keeps the age of the server's last response.
  const page = { answer: { items: updateItems(itemsOf(state.data) as Item[]), nextCursor: null } };
  queryClient.setQueryData<Pages>(queryKey, { pages: [page], pageParams: [null] }, { updatedAt: state.dataUpdatedAt });
}
