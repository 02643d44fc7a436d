import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { queryClient } from "../../api/queries";
import { onlineAtom, probeConnection, reconnectCountAtom } from "../../atoms/connection-atoms";
import { store } from "../../atoms/store";
import { onConnectionHint } from "../../services/connection-hints";

const PROBE_MS = 10_000;
// If only some routes fail, each refresh takes the app offline and online again, which would trigger the next one.
const MIN_REFRESH_INTERVAL_MS = 5_000;

function refreshOnReconnect(): () => void {
  let nextRefreshAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function refresh(): void {
    nextRefreshAt = performance.now() + MIN_REFRESH_INTERVAL_MS;
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    store.set(reconnectCountAtom, (count) => count + 1);
  }

  const unsubscribe = store.sub(onlineAtom, () => {
    clearTimeout(timer);
    if (store.get(onlineAtom)) timer = setTimeout(refresh, Math.max(0, nextRefreshAt - performance.now()));
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/** Notices when the connection is back, and then revalidates what is on screen. */
export function useConnectionWatch(): void {
  useEffect(() => {
    const timer = setInterval(probeConnection, PROBE_MS);
    const appState = AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      if (state === "active") void probeConnection();
    });
    const stops = [
      () => clearInterval(timer),
      () => appState.remove(),
      onConnectionHint((connected) => (connected ? void probeConnection() : store.set(onlineAtom, false))),
      refreshOnReconnect(),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
