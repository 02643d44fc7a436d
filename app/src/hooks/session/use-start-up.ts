import { useEffect, useState } from "react";
import { takeLink } from "../../atoms/link-atoms";
import { restoreSession } from "../../atoms/session-atoms";
import { storedAtomsLoaded } from "../../atoms/stored-atom";
import { onIncomingLink } from "../../services/incoming-links";
import { onChangeElsewhere } from "../../services/other-tabs";

/** Reads preferences, session and cache from the device. It waits for no request. */
export function useStartUp(): { state: "loading" | "ready" | "failed"; retry(): void } {
  const [state, setState] = useState<"loading" | "ready" | "failed">("loading");

  useEffect(() => {
    const links = storedAtomsLoaded().then(() => onIncomingLink(takeLink));
    const stopFollowingTabs = onChangeElsewhere("session-token", () => void restoreSession());
    return () => {
      stopFollowingTabs();
      void links.then((stop) => stop());
    };
  }, []);

  useEffect(() => {
    if (state !== "loading") return;
    storedAtomsLoaded()
      .then(restoreSession)
      .then(
        () => setState("ready"),
        () => setState("failed"),
      );
  }, [state]);

  return { state, retry: () => setState("loading") };
}
