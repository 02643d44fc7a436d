import type { Point } from "@waidkreis/contracts/schemas/common";
import { useAtom } from "jotai";
import { useEffect, useState } from "react";
import { mayLocateAtom } from "../../atoms/map-atoms";
import { store } from "../../atoms/store";
import { i18n } from "../../i18n";
import { WordedError } from "../../i18n/describe";
import { findPosition, mayLocate, watchPosition } from "../../services/location";
import { useScreenFocused } from "../routing/use-screen-focused";

/** For a button: it may ask for permission, and throws words that say what to do instead. */
export async function locate(): Promise<Point> {
  const fix = await findPosition();
  store.set(mayLocateAtom, fix !== "denied");
  if (typeof fix === "string") throw new WordedError(i18n.t(`map.position.${fix}`));
  return fix;
}

/** Follows the user while the screen is in front, if they have allowed that before. It never asks. */
export function useOwnPosition(wanted = true): Point | undefined {
  const [allowed, setAllowed] = useAtom(mayLocateAtom);
  const [position, setPosition] = useState<Point>();
  const active = useScreenFocused() && wanted;

  useEffect(() => {
    if (!active) return;
    if (!allowed) return void mayLocate().then(setAllowed, () => undefined);
    const stop = watchPosition(setPosition);
    return () => {
      stop();
      setPosition(undefined);
    };
  }, [active, allowed, setAllowed]);

  return position;
}
