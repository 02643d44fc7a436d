import type { Facility } from "@waidkreis/contracts/schemas/facilities";
import { FACILITY_COLORS, ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import type { MapPin } from "./scene";

export function facilityPin({
  id,
  lat,
  lng,
  name,
  type,
}: Pick<Facility, "id" | "lat" | "lng" | "name" | "type">): MapPin {
  return { id, lat, lng, label: name, caption: name, icon: ICON_BY_FACILITY_TYPE[type], color: FACILITY_COLORS[type] };
}
