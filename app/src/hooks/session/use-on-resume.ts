import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { onlineAtom, reconnectCountAtom } from "../../atoms/connection-atoms";
import { store } from "../../atoms/store";

/** Runs at the start, on reconnect and on return to the foreground, provided there is a connection. */
export function useOnResume(action: () => unknown): void {
  const reconnectCount = useAtomValue(reconnectCountAtom);
  const runIfOnline = useEffectEvent(() => store.get(onlineAtom) && action());
  useEffect(() => {
    runIfOnline();
    const subscription = AppState.addEventListener("change", (state) => state === "active" && runIfOnline());
    return () => subscription.remove();
  }, [reconnectCount]);
}
