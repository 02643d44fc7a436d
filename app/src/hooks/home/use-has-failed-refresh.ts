import { useSyncExternalStore } from "react";
import { ApiError } from "../../api/api-error";
import { queryClient } from "../../api/queries";
import { subscribeToQueryCache } from "../data/use-oldest-shown";

function hasFailedRefresh(): boolean {
  return queryClient
    .getQueryCache()
    .findAll({ type: "active" })
    .some(({ state }) => state.data !== undefined && state.error instanceof ApiError && state.error.status >= 500);
}

/** Whether the screen shows cached data because its revalidation ended in a server error. */
export function useHasFailedRefresh(): boolean {
  return useSyncExternalStore(subscribeToQueryCache, hasFailedRefresh);
}
