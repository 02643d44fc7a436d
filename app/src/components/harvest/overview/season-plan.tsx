import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { lineFor, overviewOf } from "@waidkreis/contracts/rules/harvest-totals";
import { seasonLabel, yearOfSeason } from "@waidkreis/contracts/rules/season";
import { classesOf, GAME_SPECIES, UNKNOWN_CLASS, type Species } from "@waidkreis/contracts/rules/species";
import type { HarvestLine } from "@waidkreis/contracts/schemas/harvest";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useList } from "../../../hooks/data/use-read";
import { sendOrQueue } from "../../../hooks/data/write";
import { useLineSections } from "../../../hooks/harvest/use-line-sections";
import { useSpeciesOptions } from "../../../hooks/harvest/use-species-options";
import { useGroup } from "../../../hooks/session/use-user";
import { Button } from "../../common/button";
import { OptionsDialog } from "../../common/select";
import { Note } from "../../common/status";
import { PlanTable } from "./plan-table";

/** Every class of each species that has targets or reports, and the ways to plan more. */
export function SeasonPlan({ season, lines }: { season: string; lines: HarvestLine[] }): ReactNode {
  const { t } = useTranslation();
  const lastSeason = seasonLabel(yearOfSeason(season) - 1, useGroup());
  const lastLines = useList(harvestRoutes.overview, { query: { season: lastSeason } }).data ?? [];
  const [adding, setAdding] = useState(false);
  // A species stays while the screen is open, also when its last target is cleared.
  const [shown, setShown] = useState<Species[]>(["roeDeer"]);
  const missing = lines.find(({ species }) => !shown.includes(species));
  if (missing) setShown([...new Set([...shown, ...lines.map(({ species }) => species)])]);

  const plannable = shown.flatMap((species) =>
    classesOf(species).map((ageClass) => lineFor(lines, { species, ageClass })),
  );
  const sections = useLineSections(
    overviewOf([...plannable, ...lines.filter(({ ageClass }) => ageClass === UNKNOWN_CLASS)]),
  );
  const addable = useSpeciesOptions(GAME_SPECIES.filter((species) => !shown.includes(species)));
  const copyable = lastLines.some((line) => line.target !== null && lineFor(lines, line).target === null);
  const copyLabel = t("harvest.targets.copy", { season: lastSeason });

  return (
    <>
      {lines.every(({ target }) => target === null) && <Note text={t("harvest.targets.intro")} />}
      {copyable && (
        <Button
          look="secondary"
          icon="content-copy"
          label={copyLabel}
          onPress={() =>
            sendOrQueue(
              harvestRoutes.copyTargets,
              { body: { season } },
              { label: copyLabel, success: t("harvest.targets.copied") },
            )
          }
        />
      )}
      {sections.map((section) => (
        <PlanTable key={section.title} season={season} section={section} />
      ))}
      <Button look="secondary" icon="plus" label={t("harvest.targets.addSpecies")} onPress={() => setAdding(true)} />
      {adding && (
        <OptionsDialog<Species>
          label={t("harvest.targets.addSpecies")}
          options={addable}
          value={null}
          onChange={(species) => setShown([...shown, species])}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
