import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import type { Concern } from "@waidkreis/contracts/rules/stand-condition";
import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { MapLayer } from "../../atoms/map-atoms";
import { POST_ICONS } from "../../constants/board";
import { CONCERN_MARKS } from "../../constants/facilities";
import { dotted } from "../../utils/format";
import { facilityPin } from "../../utils/map/facility-pin";
import type { MapPin } from "../../utils/map/scene";
import { useSightings, type Sighting } from "../board/use-sightings";
import { useFormat } from "../common/use-format";
import { useList } from "../data/use-read";
import { useConcerns } from "../facility/use-concerns";
import { useOccupancy, type Occupancy } from "../reservations/use-occupancy";

/** A pin of the map tab, with what its card shows. */
export type MapEntry = { pin: MapPin; layer: MapLayer } & (
  { facility: Facility; concerns: Concern[]; occupancy?: Occupancy } | { sighting: Sighting }
);

export const SIGHTING_MARK = { icon: POST_ICONS.sighting, color: "ink" } as const;

export function useMapContent(): { entries: MapEntry[]; takenNow: number } {
  const { t } = useTranslation();
  const format = useFormat();
  const facilities = useList(facilityRoutes.list).data;
  const sightings = useSightings();
  const occupancies = useOccupancy();
  const { concernsAbout } = useConcerns();

  return useMemo(() => {
    const placed = (facilities ?? []).map((facility) => {
      const [concerns, occupancy, plain] = [
        concernsAbout(facility),
        occupancies.get(facility.id),
        facilityPin(facility),
      ];
      const pin: MapPin = {
        ...plain,
        label: dotted(
          facility.name,
          occupancy?.text,
          ...concerns.map((concern) => t(`facilities.concerns.${concern}`)),
        ),
        color: (facility.closed && "outline") || (occupancy?.state === "now" && occupancy.color) || plain.color,
        badge: occupancy,
        warning: concerns[0] && CONCERN_MARKS[concerns[0]],
      };
      return { pin, layer: occupancy ? ("taken" as const) : facility.type, facility, concerns, occupancy };
    });

    const sighted = sightings.map((sighting): MapEntry => {
      const { id, lat, lng, sightedAt } = sighting;
      const caption = format.day(sightedAt);
      return {
        sighting,
        layer: "sightings",
        pin: { id, lat, lng, ...SIGHTING_MARK, caption, label: dotted(t("map.sighting"), caption) },
      };
    });

    // They go first so that a cluster shows their badge, and not that of a later reservation.
    const taken = placed.filter(({ occupancy }) => occupancy?.state === "now");
    return { entries: [...new Set([...taken, ...placed]), ...sighted], takenNow: taken.length };
  }, [facilities, sightings, occupancies, concernsAbout, format, t]);
}
