import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { useTranslation } from "react-i18next";
import type { Option } from "../../components/common/chips";
import { useRead } from "../data/use-read";

/** "All", then each territory that has reports in the season, deleted ones too. */
export function useTerritoryOptions(season: string): Option<string | undefined>[] {
  const { t } = useTranslation();
  const territories = useRead(harvestRoutes.statistics, { query: { season } }).data?.territories ?? [];
  return [
    { value: undefined, label: t("harvest.list.allTerritories") },
    ...territories.flatMap(({ territoryId: value, territoryName: label }) => (value && label ? { value, label } : [])),
  ];
}
