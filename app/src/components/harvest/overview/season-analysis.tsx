import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { courseOf } from "@waidkreis/contracts/rules/harvest-course";
import type { Species } from "@waidkreis/contracts/rules/species";
import type { HarvestLine, HarvestStatistics } from "@waidkreis/contracts/schemas/harvest";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useRead } from "../../../hooks/data/use-read";
import { useSpeciesOptions } from "../../../hooks/harvest/use-species-options";
import { useGroup } from "../../../hooks/session/use-user";
import { AppText } from "../../common/app-text";
import { Card } from "../../common/card";
import { Loaded } from "../../common/loaded";
import { Select } from "../../common/select";
import { CourseChart } from "./course-chart";
import { TotalsHead, TotalsRow } from "./totals-row";

/** From this width on, a territory's name fits beside its figures. */
const ONE_LINE_WIDTH = 350;

export function SeasonAnalysis({ season, lines }: { season: string; lines: HarvestLine[] }): ReactNode {
  const { t } = useTranslation();
  const group = useGroup();
  const read = useRead(harvestRoutes.statistics, { query: { season } });
  const [species, setSpecies] = useState<Species>();
  const options = [
    { value: undefined, label: t("harvest.course.allSpecies") },
    ...useSpeciesOptions([...new Set(lines.map((line) => line.species))]),
  ];

  return (
    <Loaded read={read}>
      {(statistics) => (
        <>
          <Card gap="md">
            <AppText variant="heading" role="heading" aria-level={2}>
              {t("harvest.course.title")}
            </AppText>
            <Select<Species | undefined>
              label={t("harvest.fields.species")}
              options={options}
              value={species}
              onChange={setSpecies}
            />
            <CourseChart season={season} course={courseOf(statistics, lines, group, species)} />
          </Card>
          {statistics.territories.length > 0 && <TerritoryTable territories={statistics.territories} />}
        </>
      )}
    </Loaded>
  );
}

function TerritoryTable({ territories }: Pick<HarvestStatistics, "territories">): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const stacked = width < ONE_LINE_WIDTH * fontScale;
  const title = t("harvest.overview.byTerritory");
  return (
    <Card role="table" aria-label={title} gap="none" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <TotalsHead title={title} stacked={stacked} />
      {territories.map((territory) => (
        <TotalsRow key={territory.territoryId ?? ""} totals={territory} stacked={stacked}>
          <AppText>{territory.territoryName ?? t("harvest.noTerritory")}</AppText>
        </TotalsRow>
      ))}
    </Card>
  );
}
