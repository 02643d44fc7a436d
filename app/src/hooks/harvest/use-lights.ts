import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { withReports } from "@waidkreis/contracts/rules/harvest-totals";
import { seasonOf } from "@waidkreis/contracts/rules/season";
import { newHarvestReport, type HarvestLine } from "@waidkreis/contracts/schemas/harvest";
import { useTranslation } from "react-i18next";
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

/** A season's last known count plus the user's queued shots, except the outbox item that a form is editing. */
export function useLights(season: string, editedItemId?: string): Lights {
  const { t } = useTranslation();
  const format = useFormat();
  const group = useGroup();
  const read = useList(harvestRoutes.overview, { query: { season } }, { everyMs: REVALIDATE_MS });
  const unsent = useQueued(harvestRoutes.create)
    .filter(({ id, refusal }) => !refusal && id !== editedItemId)
    .flatMap(({ input }) => newHarvestReport.safeParse(input.body).data ?? [])
    .filter(({ category, passOn, at }) => category === "shot" && !passOn && seasonOf(at, group) === season);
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
