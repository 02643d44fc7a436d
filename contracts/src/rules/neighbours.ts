import { getDistance, getRhumbLineBearing } from "geolib";
import type { Point } from "../schemas/common";

/** Within this distance two hunters must know of each other. */
export const NEARBY_METRES = 300;
const LEAST_NEIGHBOURS = 3;
const DIRECTIONS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

type Direction = (typeof DIRECTIONS)[number];
export type Neighbour<Place> = Place & { metres: number; direction: Direction };

function byDistance<Place extends Point>(from: Point, places: Place[]): Neighbour<Place>[] {
  return places
    .map((place) => {
      const bearing = getRhumbLineBearing(from, place);
      const direction = DIRECTIONS[Math.round(bearing / 45)] ?? "n";
      return { ...place, metres: getDistance(from, place), direction };
    })
    .sort((one, other) => one.metres - other.metres);
}

export function isNearby({ metres }: { metres: number }): boolean {
  return metres <= NEARBY_METRES;
}

/** Nearest first. */
export function nearby<Place extends Point>(from: Point, places: Place[]): Neighbour<Place>[] {
  return byDistance(from, places).filter(isNearby);
}

/** On a driven hunt: everyone nearby, and the nearest three however far they are. */
export function neighboursOf<Place extends Point>(from: Point, places: Place[]): Neighbour<Place>[] {
  return byDistance(from, places).filter((place, index) => index < LEAST_NEIGHBOURS || isNearby(place));
}
