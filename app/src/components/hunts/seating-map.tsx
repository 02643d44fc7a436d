import { useState, type ReactNode } from "react";
import { ICON_BY_FACILITY_TYPE } from "../../constants/facilities";
import { PIN_FRAME_PADDING } from "../../constants/map-theme";
import { useTerritories } from "../../hooks/map/use-territories";
import { dotted } from "../../utils/format";
import { onStand, type Seating } from "../../utils/hunts/seating";
import type { MapPin } from "../../utils/map/scene";
import { MapCanvas } from "../map/map-canvas";

export function SeatingMap({
  stands,
  hunters,
  rivals,
  onPick,
}: Seating & { onPick(facilityId: string): void }): ReactNode {
  const territories = useTerritories();
  const [frame] = useState(() => {
    const assigned = stands.filter(({ id }) => onStand(hunters, id));
    return assigned.length > 2 ? assigned : stands;
  });
  const pins = stands.map(({ id, lat, lng, name, type }): MapPin => {
    const hunter = onStand(hunters, id);
    const who = hunter && (hunter.guestName ?? hunter.userName);
    return {
      id,
      lat,
      lng,
      label: dotted(name, who),
      caption: who ?? name,
      icon: hunter ? "account" : ICON_BY_FACILITY_TYPE[type],
      color: hunter ? "primary" : "outline",
      badge: onStand(rivals, id) && { icon: "exclamation-thick", color: "danger" },
    };
  });
  return (
    <MapCanvas
      areas={territories}
      pins={pins}
      frame={frame}
      framePadding={PIN_FRAME_PADDING}
      clustered={false}
      onPinPress={({ id }) => onPick(id)}
    />
  );
}
