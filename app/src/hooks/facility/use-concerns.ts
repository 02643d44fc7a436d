import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import { concernsOf, type Concern } from "@waidkreis/contracts/rules/stand-condition";
import type { Defect, Facility } from "@waidkreis/contracts/schemas/facilities";
import { useMemo } from "react";
import { useFormat } from "../common/use-format";
import { useList } from "../data/use-read";

export interface Concerns {
  defects: Defect[];
  concernsAbout(facility: Facility): Concern[];
}

export function useConcerns(): Concerns {
  const { data } = useList(facilityRoutes.listDefects);
  const { timeZone, today } = useFormat();
  const day = today();
  return useMemo(() => {
    const defects = data ?? [];
    const defective = new Set(defects.map(({ facilityId }) => facilityId));
    return { defects, concernsAbout: (facility) => concernsOf(facility, defective.has(facility.id), day, timeZone) };
  }, [data, day, timeZone]);
}
