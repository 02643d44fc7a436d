import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { compareStandNames } from "@waidkreis/contracts/rules/hunt-plan";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import { useMemo } from "react";
import { useList, type Read } from "../data/use-read";

/** The reservable facilities by name, closed ones included. */
export function useStands(): Read<Facility[]> {
  const read = useList(facilityRoutes.list);
  const data = useMemo(
    () =>
      read.data?.filter(({ reservable }) => reservable).sort((one, other) => compareStandNames(one.name, other.name)),
    [read.data],
  );
  return { ...read, data };
}
