import { groupOfSpecies } from "@waidkreis/contracts/rules/species";
import type { HarvestLine } from "@waidkreis/contracts/schemas/harvest";
import { useTranslation } from "react-i18next";
import { isPlannedByAge } from "../../utils/harvest-form";
import { useHarvestWords } from "./use-harvest-words";

export interface LineSection {
  title: string;
  rows: { name: string; line: HarvestLine }[];
}

/** A species with age classes is a section of its own. The others stand under their group, such as Raubwild. */
export function useLineSections(lines: HarvestLine[]): LineSection[] {
  const { t } = useTranslation();
  const words = useHarvestWords();
  const rows = lines.map((line) =>
    isPlannedByAge(line.species)
      ? { line, title: words.species(line.species), name: words.ageClass(line) }
      : { line, title: t(`harvest.groups.${groupOfSpecies(line.species)}`), name: words.game(line) },
  );
  return [...new Set(rows.map(({ title }) => title))].map((title) => ({
    title,
    rows: rows.filter((row) => row.title === title),
  }));
}
