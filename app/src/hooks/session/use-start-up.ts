import { useEffect } from "react";
import { loadStoredSession } from "../../atoms/session-atoms";
import { storedAtomsLoaded } from "../../atoms/stored-atom";
import { onIncomingLink } from "../../services/incoming-links";
import { onChangeElsewhere } from "../../services/other-tabs";
import { useAsyncValue, type AsyncValue } from "../common/use-async-value";
import { handleIncomingLink } from "./incoming-link";

async function restoreStoredState(): Promise<true> {
  await storedAtomsLoaded();
  await loadStoredSession();
  return true;
}

/** Reads preferences, session and cache from the device. It waits for no request. */
export function useStartUp(): AsyncValue<true> {
  useEffect(() => {
    const links = storedAtomsLoaded().then(() => onIncomingLink(handleIncomingLink));
    const stopFollowingTabs = onChangeElsewhere("session-token", () => void loadStoredSession());
    return () => {
      stopFollowingTabs();
      void links.then((stop) => stop());
    };
  }, []);

  return useAsyncValue(restoreStoredState);
}
