import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import type { AdvertReview } from "@waidkreis/contracts/schemas/adverts";
import { useMemo } from "react";
import { useFormat } from "../common/use-format";
import { useList } from "../data/use-read";

/** Nearest first. The cached list can be weeks old, so those that have ended since are left out. */
export function useFeedAdverts(): AdvertReview[] {
  const today = useFormat().today();
  const { data } = useList(advertRoutes.feed);
  return useMemo(() => data?.filter(({ endDate }) => endDate >= today) ?? [], [data, today]);
}
