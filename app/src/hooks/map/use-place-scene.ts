import { territoryAt } from "@waidkreis/contracts/rules/polygon";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { useMemo } from "react";
import type { IconName } from "../../constants/icons";
import { writeCoordinates } from "../../utils/map/coordinates";
import { areaOfCircle, type MapArea, type MapCircle, type MapPin } from "../../utils/map/scene";
import { useTerritories } from "./use-territories";

export interface PlaceLook {
  icon?: IconName;
  /** Draws a circle around the place. */
  radiusMetres?: number;
}

export interface PlaceScene {
  areas: MapArea[];
  pins: MapPin[];
  circle?: MapCircle;
  frame?: Point[];
  /** The name of the territory that the place lies in. */
  territoryName?: string;
}

const SURROUNDINGS_METRES = 700;

/** One place among the territories. */
export function usePlaceScene(place: Point | undefined, { icon, radiusMetres }: PlaceLook): PlaceScene {
  const areas = useTerritories();
  const { lat, lng } = place ?? {};
  return useMemo(() => {
    if (lat === undefined || lng === undefined) return { areas, pins: [] };
    const centre = { lat, lng };
    return {
      areas,
      pins: [{ ...centre, id: "place", label: writeCoordinates(centre), icon, selected: true }],
      circle: radiusMetres ? { centre, metres: radiusMetres } : undefined,
      frame: areaOfCircle({ centre, metres: radiusMetres ?? SURROUNDINGS_METRES }).polygon,
      territoryName: territoryAt(areas, centre)?.name,
    };
  }, [areas, lat, lng, icon, radiusMetres]);
}
