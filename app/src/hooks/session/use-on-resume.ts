import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { onlineAtom } from "../../atoms/connection-atoms";

/** Runs at the start, on reconnect and on return to the foreground, provided there is a connection. */
export function useOnResume(action: () => unknown): void {
  const online = useAtomValue(onlineAtom);
  const run = useEffectEvent(action);
  useEffect(() => {
    if (!online) return;
    run();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && run());
    return () => subscription.remove();
  }, [online]);
}
