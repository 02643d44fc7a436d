import type { Post } from "@waidkreis/contracts/schemas/board";
import { useTranslation } from "react-i18next";
import { dotted } from "../../utils/format";
import { useHarvestWords } from "../harvest/use-harvest-words";

type Named = Pick<Post, "kind" | "title"> & Partial<Pick<Post, "species" | "count" | "cut" | "wholeCarcass">>;

/** A post's title, or without one its facts: "Rehwild · 3 Stück". */
export function usePostHeadline(): (post: Named) => string {
  const { t } = useTranslation();
  const words = useHarvestWords();
  return ({ kind, title, species, count, cut, wholeCarcass }) =>
    title ||
    dotted(
      species ? words.species(species) : t(`board.kinds.${kind}.one`),
      count && t("board.animals", { count }),
      wholeCarcass ? t("board.wholeCarcass") : cut,
    );
}
