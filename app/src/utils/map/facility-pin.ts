import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import { FACILITY_COLORS, FACILITY_ICONS } from "../../constants/facilities";
import type { MapPin } from "./scene";

export function facilityPin({
  id,
  lat,
  lng,
  name,
  type,
}: Pick<Facility, "id" | "lat" | "lng" | "name" | "type">): MapPin {
  return { id, lat, lng, label: name, caption: name, icon: FACILITY_ICONS[type], color: FACILITY_COLORS[type] };
}
