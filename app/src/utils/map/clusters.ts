import Supercluster from "supercluster";
import { within, ZOOM, type Bounds } from "./projection";
import type { MapPin } from "./scene";

export interface Cluster extends Pick<MapPin, "id" | "lat" | "lng" | "badge"> {
  count: number;
  /** Past the closest zoom if its pins lie on one spot. */
  splitsAt(): number;
  pins(): MapPin[];
}

export type PinFinder = (bounds: Bounds, zoom: number) => { singles: MapPin[]; clusters: Cluster[] };

export function indexPins(pins: MapPin[], clustered: boolean): PinFinder {
  const gathered = pins.filter(({ selected }) => clustered && !selected);
  const alone = pins.filter(({ selected }) => !clustered || selected);
  const index = new Supercluster<{ place: number }, { firstWithBadge: number }>({
    radius: 40,
    extent: 256,
    minZoom: ZOOM.min,
    maxZoom: ZOOM.max,
    map: ({ place }) => ({ firstWithBadge: gathered[place]?.badge ? place : Infinity }),
    reduce: (sum, { firstWithBadge }) => void (sum.firstWithBadge = Math.min(sum.firstWithBadge, firstWithBadge)),
  }).load(
    gathered.map(({ lat, lng }, place) => ({
      type: "Feature",
      properties: { place },
      geometry: { type: "Point", coordinates: [lng, lat] },
    })),
  );

  return (bounds, zoom) => {
    const singles = alone.filter((pin) => within(bounds, pin));
    const clusters: Cluster[] = [];
    for (const { properties, geometry } of index.getClusters(bounds, zoom)) {
      if ("place" in properties) {
        singles.push(...gathered.slice(properties.place, properties.place + 1));
        continue;
      }
      const { cluster_id: id, point_count: count, firstWithBadge } = properties;
      const [lng = 0, lat = 0] = geometry.coordinates;
      clusters.push({
        id: `cluster-${id}`,
        lat,
        lng,
        count,
        badge: gathered[firstWithBadge]?.badge,
        splitsAt: () => index.getClusterExpansionZoom(id),
        pins: () => index.getLeaves(id, Infinity).flatMap((leaf) => gathered[leaf.properties.place] ?? []),
      });
    }
    return { singles, clusters };
  };
}
