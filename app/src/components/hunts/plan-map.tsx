import type { MarkedSeat } from "@waidkreis/contracts/rules/hunt-plan";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PIN_FRAME_PADDING } from "../../constants/map-theme";
import { useTerritories } from "../../hooks/map/use-territories";
import { useReservationWords } from "../../hooks/reservations/use-reservation-words";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import type { MapPin } from "../../utils/map/scene";
import { Button } from "../common/button";
import { ExpandableMap } from "../map/map-preview";

interface Props {
  seats: MarkedSeat[];
  focus: MarkedSeat | undefined;
  frame: Point[];
}

export function PlanMap({ seats, focus, frame }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useReservationWords();
  const { openTab } = useNavigate();
  const pins = useMemo(
    () =>
      seats.map(({ id, lat, lng, mark, ...seat }): MapPin => ({
        id,
        lat,
        lng,
        text: mark,
        caption: seat.guestName ?? seat.userName,
        label: dotted(`${mark} ${words.holder(seat)}`, seat.facilityName),
        color: id === focus?.id ? "primary" : "quiet",
        selected: id === focus?.id,
      })),
    [seats, focus, words],
  );
  const scene = { areas: useTerritories(), pins, frame, framePadding: PIN_FRAME_PADDING, clustered: false };
  return (
    <>
      <ExpandableMap scene={scene} height={300} title={t("hunts.plan")} />
      {focus && (
        <Button
          look="secondary"
          icon="map-outline"
          label={t("hunts.showOnMap")}
          onPress={() => openTab("Map", { focus: focus.facilityId })}
        />
      )}
    </>
  );
}
