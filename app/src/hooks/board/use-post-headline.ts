import { speciesName } from "@waidkreis/contracts/rules/species";
import type { Post } from "@waidkreis/contracts/schemas/board";
import type { Language } from "@waidkreis/contracts/schemas/common";
import { useTranslation } from "react-i18next";
import { dotted } from "../../utils/format";

type Named = Pick<Post, "kind" | "title"> & Partial<Pick<Post, "species" | "count" | "cut" | "wholeCarcass">>;

/** A post's title, or without one its facts: "Rehwild · 3 Stück". */
export function usePostHeadline(): (post: Named) => string {
  const { t, i18n } = useTranslation();
  return ({ kind, title, species, count, cut, wholeCarcass }) =>
    title ||
    dotted(
      species ? speciesName(species, i18n.language as Language) : t(`board.kinds.${kind}.one`),
      count && t("board.animals", { count }),
      wholeCarcass ? t("board.wholeCarcass") : cut,
    );
}
