import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import type { Territory } from "@waidkreis/contracts/schemas/territories";
import { useList } from "../data/use-read";

const NONE: Territory[] = [];

/** Empty until they are loaded, and for someone who has no group. */
export function useTerritories(): Territory[] {
  return useList(territoryRoutes.list).data ?? NONE;
}
