import { boardRoutes } from "@waidkreis/contracts/routes/board";
import { onMapSince } from "@waidkreis/contracts/rules/board";
import { HOUR_MS } from "@waidkreis/contracts/rules/time";
import type { Post } from "@waidkreis/contracts/schemas/board";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { useMemo } from "react";
import { useNow } from "../common/use-now";
import { useList } from "../data/use-read";
import { useRemaining } from "./use-posts";

export type Sighting = Post & Point & { sightedAt: string };

/** The sightings of the last 30 days. The cached answer may be weeks old, so their age is checked here too. */
export function useSightings(): Sighting[] {
  const sightings = useRemaining(useList(boardRoutes.sightings).data as Sighting[] | undefined);
  const since = onMapSince(Math.floor(useNow() / HOUR_MS) * HOUR_MS);
  return useMemo(() => sightings?.filter(({ sightedAt }) => sightedAt >= since) ?? [], [sightings, since]);
}
