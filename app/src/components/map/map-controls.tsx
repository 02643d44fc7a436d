import type { Point } from "@waidkreis/contracts/schemas/common";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import type { MapBaseChoice } from "../../hooks/map/use-map-base";
import { locate } from "../../hooks/map/use-own-position";
import { centredOn, ZOOM, type Camera, type Size } from "../../utils/map/projection";
import { IconButton } from "../common/icon-button";
import { GoogleConsentCard } from "./google-consent-card";
import { MapPanel } from "./map-panel";
import { MapViewDialog } from "./map-view-dialog";
import { NorthArrow, ScaleBar } from "./sketch-legend";

export interface MapSlots {
  /** Floats at the top right. */
  top?: ReactNode;
  /** Floats at the bottom, below the map's own controls. */
  bottom?: ReactNode;
  /** `bottom` is so tall that a short map hides its own controls. */
  hasTallCard?: boolean;
  /** Runs when the user went to their position or to coordinates. */
  onGoTo?(point: Point): void;
}

interface Props extends MapSlots {
  camera: Camera;
  size: Size;
  choice: MapBaseChoice;
  onSketch: boolean;
  onCamera(camera: Camera): void;
}

const MIN_HEIGHT_WITH_TALL_CARD = 600;

export function MapControls(props: Props): ReactNode {
  const { camera, size, choice, onSketch, onCamera, onGoTo, top, bottom, hasTallCard } = props;
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const card =
    choice.googleOffered && choice.consent === null ? <GoogleConsentCard onAnswer={choice.setConsent} /> : bottom;
  const direction = size.height < (card ? 600 : 320) ? styles.across : undefined;
  const hidesButtons = hasTallCard && size.height < MIN_HEIGHT_WITH_TALL_CARD;

  function goTo(point: Point): void {
    onCamera(centredOn(point, Math.max(camera.zoom, ZOOM.closeUp - 1)));
    onGoTo?.(point);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, !onSketch && styles.clearOfGoogleLogo]}>
      <View style={styles.top}>
        {onSketch && <NorthArrow />}
        <View style={styles.topSlot}>{top}</View>
      </View>
      <View style={styles.middle}>
        <View style={[styles.buttons, direction, hidesButtons && styles.hidden]}>
          <MapPanel gap="none" padding="none" style={direction}>
            <IconButton
              icon={choice.googleOffered ? "layers-outline" : "map-search-outline"}
              label={t(choice.googleOffered ? "map.view" : "map.coordinates.title")}
              onPress={() => setChoosing(true)}
            />
            <IconButton
              icon="plus"
              label={t("map.zoomIn")}
              onPress={() => onCamera(centredOn(camera, camera.zoom + 1))}
            />
            <IconButton
              icon="minus"
              label={t("map.zoomOut")}
              onPress={() => onCamera(centredOn(camera, camera.zoom - 1))}
            />
          </MapPanel>
          <IconButton
            icon="crosshairs-gps"
            label={t("map.position.show")}
            color="onPrimary"
            fill="primary"
            onPress={() => locate().then(goTo)}
            style={styles.round}
          />
        </View>
        {onSketch && !(direction && size.width < 390) && <ScaleBar camera={camera} />}
      </View>
      {card ? <View style={styles.bottom}>{card}</View> : null}
      {choosing && <MapViewDialog choice={choice} centre={camera} onGoTo={goTo} onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { padding: SPACE.md, gap: SPACE.sm, pointerEvents: "box-none" },
  clearOfGoogleLogo: { paddingBottom: SPACE.xl + SPACE.sm },
  top: { flexDirection: "row", alignItems: "flex-start", gap: SPACE.sm, pointerEvents: "box-none" },
  topSlot: { flex: 1, alignItems: "flex-end", gap: SPACE.sm, pointerEvents: "box-none" },
  middle: {
    flex: 1,
    flexDirection: "row-reverse",
    alignItems: "flex-end",
    justifyContent: "space-between",
    pointerEvents: "box-none",
  },
  buttons: { gap: SPACE.sm, alignItems: "center", pointerEvents: "box-none" },
  hidden: { display: "none" },
  across: { flexDirection: "row" },
  round: { width: 52, height: 52, borderRadius: 26 },
  bottom: { width: "100%", maxWidth: 440, alignSelf: "center", gap: SPACE.sm, pointerEvents: "box-none" },
});
