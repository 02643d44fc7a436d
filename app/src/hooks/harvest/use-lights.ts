import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { countAddedShots, withReports } from "@waidkreis/contracts/rules/harvest-totals";
import { seasonOf } from "@waidkreis/contracts/rules/season";
import {
  harvestChanges,
  newHarvestReport,
  type HarvestFacts,
  type HarvestLine,
} from "@waidkreis/contracts/schemas/harvest";
import { useTranslation } from "react-i18next";
import { findCachedReport } from "../../api/cache-updates/harvest";
import type { OutboxItem } from "../../services/outbox/outbox-item";
import { dotted } from "../../utils/format";
import { useFormat } from "../common/use-format";
import { useList, type Read } from "../data/use-read";
import { useQueued } from "../outbox/use-queued";
import { useGroup } from "../session/use-user";

export interface Lights extends Read<HarvestLine[]> {
  /** Says how old the count is, and whether it holds shots that are yet to be sent. */
  provenance: string;
}

// A hunter may keep the screen open through a whole sit.
const REVALIDATE_MS = 30_000;

/** The queued reports and corrections that add shots to `season`. Each one's `count` is the number that it adds. */
function useQueuedShots(season: string, editedItemId: string | undefined): HarvestFacts[] {
  const group = useGroup();
  const isPending = ({ id, refusal }: OutboxItem): boolean => !refusal && id !== editedItemId;
  const reports = useQueued(harvestRoutes.create)
    .filter(isPending)
    .flatMap(({ input }) => newHarvestReport.safeParse(input.body).data ?? [])
    .filter(({ category, passOn }) => category === "shot" && !passOn);
  const corrections = useQueued(harvestRoutes.update)
    .filter(isPending)
    .flatMap(({ input }) => {
      const previous = findCachedReport(input.params.id);
      if (!previous) return [];
      const report = { ...previous, ...harvestChanges.safeParse(input.body).data };
      return { ...report, count: countAddedShots(previous, { ...report, season: seasonOf(report.at, group) }) };
    });
  return [...reports, ...corrections].filter(({ count, at }) => count > 0 && seasonOf(at, group) === season);
}

/** A season's last known count plus the user's queued shots, except the outbox item that a form is editing. */
export function useLights(season: string, editedItemId?: string): Lights {
  const { t } = useTranslation();
  const format = useFormat();
  const read = useList(harvestRoutes.overview, { query: { season } }, { everyMs: REVALIDATE_MS });
  const unsent = useQueuedShots(season, editedItemId);
  return {
    ...read,
    data: read.data && withReports(read.data, unsent),
    provenance: dotted(
      t("common.asOf", { ago: format.ago(read.updatedAt) }),
      unsent.length > 0 && t("harvest.light.withUnsent", { count: unsent.length }),
      read.error && t("harvest.light.mayBeOutdated"),
    ),
  };
}
