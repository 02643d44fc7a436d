import type { MarkedSeat } from "@waidkreis/contracts/rules/hunt-plan";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { useTerritories } from "../../hooks/map/use-territories";
import { useReservationWords } from "../../hooks/reservations/use-reservation-words";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import type { MapPin } from "../../utils/map/scene";
import { Button } from "../common/button";
import { Dialog } from "../common/dialog";
import { Row } from "../common/layout";
import { MapCanvas } from "../map/map-canvas";

interface Props {
  seats: MarkedSeat[];
  focus: MarkedSeat | undefined;
  frame: Point[];
}

/** It takes gestures only once enlarged, so the page scrolls over it. */
export function PlanMap({ seats, focus, frame }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useReservationWords();
  const { openTab } = useNavigate();
  const { height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  const pins = useMemo(
    () =>
      seats.map(({ id, lat, lng, mark, ...seat }): MapPin => ({
        id,
        lat,
        lng,
        text: mark,
        caption: seat.guestName ?? seat.userName,
        label: dotted(seat.facilityName, words.holder(seat)),
        color: id === focus?.id ? "primary" : "quiet",
        selected: id === focus?.id,
      })),
    [seats, focus, words],
  );
  const scene = { areas: useTerritories(), pins, frame, clustered: false };
  return (
    <>
      <View style={styles.picture}>
        <MapCanvas {...scene} still />
      </View>
      <Row wrap>
        <Button
          grow
          look="secondary"
          icon="arrow-expand"
          label={t("hunts.enlarge")}
          onPress={() => setEnlarged(true)}
        />
        {focus && (
          <Button
            grow
            look="secondary"
            icon="map-outline"
            label={t("hunts.showOnMap")}
            onPress={() => openTab("Map", { focus: focus.facilityId })}
          />
        )}
      </Row>
      {enlarged && (
        <Dialog title={t("hunts.plan")} onClose={() => setEnlarged(false)}>
          <View style={{ height: height * 0.7, marginHorizontal: -SPACE.lg }}>
            <MapCanvas {...scene} />
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { height: 260, borderRadius: RADIUS, overflow: "hidden" },
});
