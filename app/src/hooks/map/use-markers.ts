import { hectaresOf, innerPoint } from "@waidkreis/contracts/rules/polygon";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { TOWNS } from "../../constants/landmarks";
import { indexPins, type Cluster } from "../../utils/map/clusters";
import { writeHectares } from "../../utils/map/coordinates";
import { lettered, type AreaName } from "../../utils/map/lettering";
import { boundsInView, boundsOf, within, type Camera, type Size } from "../../utils/map/projection";
import { OVERSCAN, type MapArea, type MapPin } from "../../utils/map/scene";
import { useFormat } from "../common/use-format";

interface Content {
  areas: MapArea[];
  pins: MapPin[];
  clustered: boolean;
  hasTiles: boolean;
}

const CAPTIONS_FROM_ZOOM = 13.4;
const TOWNS_UP_TO_ZOOM = 11;
const TOWN_MARKERS = TOWNS.map(([label, lat, lng]): MapPin => ({ id: label, label, lat, lng, look: "town" }));

/** The pins, clusters and territory names that lie in and around the view. */
export function useMarkers(
  { areas, pins, clustered, hasTiles }: Content,
  camera: Camera,
  size: Size,
): { markers: MapPin[]; clusters: Cluster[] } {
  const { t } = useTranslation();
  const format = useFormat();
  const findPins = useMemo(() => indexPins(pins, clustered), [pins, clustered]);

  const names = useMemo(
    () =>
      areas.flatMap((shape): AreaName[] => {
        if (!shape.name) return [];
        const caption = writeHectares(hectaresOf(shape), format);
        const marker = {
          ...innerPoint(shape),
          id: `name-${shape.id}`,
          look: "name",
          label: shape.name,
          caption,
        } as const;
        return [{ marker, shape, bounds: boundsOf(shape.polygon) }];
      }),
    [areas, format],
  );

  return useMemo(() => {
    const bounds = boundsInView(camera, size, OVERSCAN);
    const { singles, clusters } = findPins(bounds, camera.zoom);
    const wording = t("map.cluster");
    const counted = clusters.map(({ id, lat, lng, badge, count }): MapPin => ({
      id,
      lat,
      lng,
      badge,
      look: "cluster",
      text: String(count),
      label: `${count} ${wording}`,
    }));
    const near = names.filter(({ marker }) => within(bounds, marker));
    const towns = hasTiles || camera.zoom > TOWNS_UP_TO_ZOOM ? [] : TOWN_MARKERS.filter((town) => within(bounds, town));
    const showsCaptions = !clustered || camera.zoom >= CAPTIONS_FROM_ZOOM;
    return { markers: lettered([...singles, ...counted], near, towns, camera.zoom, showsCaptions), clusters };
  }, [findPins, names, camera, size, clustered, hasTiles, t]);
}
