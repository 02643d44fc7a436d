import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect } from "react";

/** Calls `listener` when another route gains focus. `listener` must be referentially stable. */
export function useOnRouteChange(listener: () => void): void {
  const container = use(NavigationContainerRefContext);
  useEffect(() => {
    if (!container) return;
    let previousKey = container.getCurrentRoute()?.key;
    return container.addListener("state", () => {
      const key = container.getCurrentRoute()?.key;
      if (key !== previousKey) listener();
      previousKey = key;
    });
  }, [container, listener]);
}
