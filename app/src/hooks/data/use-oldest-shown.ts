import { notifyManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { queryClient } from "../../api/queries";

export function subscribeToQueryCache(changed: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(changed));
}

function oldest(): number | undefined {
  const times = queryClient
    .getQueryCache()
    .findAll({ type: "active" })
    .map(({ state }) => state.dataUpdatedAt)
    .filter(Boolean);
  return times.length > 0 ? Math.min(...times) : undefined;
}

/** When the server last confirmed the oldest of the data on screen. */
export function useOldestShown(): number | undefined {
  return useSyncExternalStore(subscribeToQueryCache, oldest);
}
