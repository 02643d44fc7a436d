import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { queryClient } from "../../api/queries";
import { onlineAtom, probeConnection } from "../../atoms/connection-atoms";
import { store } from "../../atoms/store";
import { onConnectionHint } from "../../services/connection-hints";

const PROBE_MS = 10_000;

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
      store.sub(
        onlineAtom,
        () => store.get(onlineAtom) && void queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
