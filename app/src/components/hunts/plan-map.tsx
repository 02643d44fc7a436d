import type { MarkedSeat } from "@waidkreis/contracts/rules/hunt-plan";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { useTerritories } from "../../hooks/map/use-territories";
import { useReservationWords } from "../../hooks/reservations/use-reservation-words";
import { dotted } from "../../utils/format";
import type { MapPin } from "../../utils/map/scene";
import { Dialog } from "../common/dialog";
import { IconButton } from "../common/icon-button";
import { MapCanvas } from "../map/map-canvas";

interface Props {
  seats: MarkedSeat[];
  focusId: string | undefined;
  frame: Point[];
}

/** It takes gestures only once enlarged, so the page scrolls over it. */
export function PlanMap({ seats, focusId, frame }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useReservationWords();
  const { height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  const pins = useMemo(
    () =>
      seats.map(({ id, lat, lng, mark, ...seat }): MapPin => ({
        id,
        lat,
        lng,
        text: mark,
        label: dotted(seat.facilityName, words.holder(seat)),
        color: id === focusId ? "primary" : "quiet",
        selected: id === focusId,
      })),
    [seats, focusId, words],
  );
  const scene = { areas: useTerritories(), pins, frame, clustered: false };
  return (
    <View style={styles.picture}>
      <MapCanvas {...scene} still />
      <IconButton
        icon="arrow-expand"
        fill="card"
        label={t("map.place.enlarge")}
        onPress={() => setEnlarged(true)}
        style={styles.enlarge}
      />
      {enlarged && (
        <Dialog title={t("hunts.plan")} onClose={() => setEnlarged(false)}>
          <View style={{ height: height * 0.65 }}>
            <MapCanvas {...scene} />
          </View>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { height: 260, borderRadius: RADIUS, overflow: "hidden" },
  enlarge: { position: "absolute", top: SPACE.sm, right: SPACE.sm },
});
