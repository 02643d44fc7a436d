import { groupOfSpecies, type Species } from "@waidkreis/contracts/rules/species";
import { useTranslation } from "react-i18next";
import type { Option } from "../../components/common/chips";
import { useHarvestWords } from "./use-harvest-words";

export function useSpeciesOptions(species: Species[]): Option<Species>[] {
  const { t } = useTranslation();
  const words = useHarvestWords();
  return species.map((value) => ({
    value,
    label: words.species(value),
    group: t(`harvest.groups.${groupOfSpecies(value)}`),
  }));
}
