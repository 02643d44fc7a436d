import type { HarvestFacts } from "@waidkreis/contracts/schemas/harvest";
import { useTranslation } from "react-i18next";
import { dotted } from "../../utils/format";
import { useFormat } from "../common/use-format";
import { useTerritories } from "../map/use-territories";
import { useHarvestWords } from "./use-harvest-words";

/** Words each fact of a report. One that is not stated is empty. */
export function useFactWording(): (facts: HarvestFacts) => Record<keyof HarvestFacts, string> {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useHarvestWords();
  const territories = useTerritories();
  const degrees = (value: number | null): string => (value === null ? "" : `${format.number(value, 5)}°`);
  const territory = (id: string): string =>
    territories.find((known) => known.id === id)?.name ?? t("harvest.detail.deletedTerritory");

  return (facts) => ({
    ...facts,
    species: words.species(facts.species),
    ageClass: words.ageClass(facts),
    sex: t(`harvest.sexes.${facts.sex}`),
    category: t(`harvest.categories.${facts.category}`),
    at: dotted(format.date(facts.at), format.time(facts.at)),
    lat: degrees(facts.lat),
    lng: degrees(facts.lng),
    count: `${facts.count} ${t("harvest.heads")}`,
    territoryId: facts.territoryId ? territory(facts.territoryId) : "",
    weightKg: facts.weightKg ? `${format.number(facts.weightKg, 2)} kg` : "",
    roadKill: facts.roadKill ? t("harvest.detail.yes") : "",
  });
}
