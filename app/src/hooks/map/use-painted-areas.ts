import { useMemo } from "react";
import { BOUNDARY_ON_SATELLITE } from "../../constants/map-theme";
import type { MapArea, PaintedArea } from "../../utils/map/scene";
import { useColors } from "../common/use-colors";
import { useMapColors } from "./use-map-colors";

export function usePaintedAreas(areas: MapArea[], onSatellite: boolean): PaintedArea[] {
  const colors = useColors();
  const { boundary, tints } = useMapColors();
  return useMemo(
    () =>
      areas
        .filter(({ polygon }) => polygon.length > 1)
        .map(({ id, polygon, holes, color }, index) => {
          const own = color && colors[color];
          const stroke = own ?? (onSatellite ? BOUNDARY_ON_SATELLITE : boundary);
          return { id, polygon, holes, stroke, tint: own ?? tints[index % tints.length] ?? stroke, isTerritory: !own };
        }),
    [areas, colors, boundary, tints, onSatellite],
  );
}
