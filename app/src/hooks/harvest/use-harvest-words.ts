import type { GameClass } from "@waidkreis/contracts/rules/harvest-totals";
import { ageClassName, ANY_CLASS, speciesName, type Species } from "@waidkreis/contracts/rules/species";
import { headsFree, type Quota } from "@waidkreis/contracts/rules/traffic-light";
import type { Language } from "@waidkreis/contracts/schemas/common";
import type { HarvestFacts } from "@waidkreis/contracts/schemas/harvest";
import { useTranslation } from "react-i18next";
import { dotted } from "../../utils/format";

interface HarvestWords {
  species(species: Species): string;
  ageClass(game: GameClass): string;
  /** Rehwild · Jährling */
  game(game: GameClass): string;
  /** 12 × Stockente, erlegt */
  report(facts: HarvestFacts): string;
  /** noch 3 frei */
  free(quota: Quota): string;
  /** 7 von 10 */
  count(quota: Quota): string;
}

export function useHarvestWords(): HarvestWords {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  const species = (code: Species): string => speciesName(code, language);
  const ageClass = (of: GameClass): string => ageClassName(of.species, of.ageClass, language);
  const game = (of: GameClass): string => dotted(species(of.species), of.ageClass !== ANY_CLASS && ageClass(of));
  return {
    species,
    ageClass,
    game,
    report: (facts) =>
      `${facts.count > 1 ? `${facts.count} × ` : ""}${game(facts)}, ${t(`harvest.outcomes.${facts.category}`)}`,
    free(quota) {
      if (quota.target === null) return t("harvest.light.noTarget");
      return headsFree(quota) > 0
        ? t("harvest.light.free", { heads: headsFree(quota) })
        : t("harvest.light.nothingFree");
    },
    count: ({ shot, target }) =>
      target === null ? t("harvest.light.shot", { shot }) : t("harvest.light.count", { shot, target }),
  };
}
