import type { MapSelection } from "@waidkreis/contracts/schemas/imports";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { facilityPin } from "../../utils/map/facility-pin";
import { ExpandableMap } from "../map/map-preview";

/** The ticked entries on a map. */
export function SelectionMap({ selection: { territories, facilities } }: { selection: MapSelection }): ReactNode {
  const { t } = useTranslation();
  const areas = useMemo(() => territories.map((one, index) => ({ ...one, id: `territory-${index}` })), [territories]);
  const pins = useMemo(
    () => facilities.map((one, index) => facilityPin({ ...one, id: `facility-${index}` })),
    [facilities],
  );

  return <ExpandableMap scene={{ areas, pins }} height={250} title={t("imports.map.preview")} />;
}
