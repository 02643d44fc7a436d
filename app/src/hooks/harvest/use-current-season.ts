import { seasonOf } from "@waidkreis/contracts/rules/season";
import { useNow } from "../common/use-now";
import { useGroup } from "../session/use-user";

export function useCurrentSeason(): string {
  return seasonOf(useNow(), useGroup());
}
