import type { Point } from "@waidkreis/contracts/schemas/common";
import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { onlineAtom } from "../../atoms/connection-atoms";
import { SPACE } from "../../constants/theme";
import { useCamera } from "../../hooks/map/use-camera";
import { useMapBase } from "../../hooks/map/use-map-base";
import { useMapColors } from "../../hooks/map/use-map-colors";
import { useMarkers } from "../../hooks/map/use-markers";
import { useOwnPosition } from "../../hooks/map/use-own-position";
import { usePaintedAreas } from "../../hooks/map/use-painted-areas";
import { centredOn, ZOOM, type Camera, type Size } from "../../utils/map/projection";
import {
  areaOfCircle,
  type MapArea,
  type MapBaseProps,
  type MapCircle,
  type MapEvents,
  type MapPin,
} from "../../utils/map/scene";
import { OptionsDialog } from "../common/select";
import { GoogleMap } from "./bases/google-map";
import { SketchMap } from "./bases/sketch-map";
import { MapControls, type MapSlots } from "./map-controls";
import { ScaleBar } from "./sketch-legend";

export interface MapCanvasProps extends MapEvents, MapSlots {
  areas?: MapArea[];
  pins?: MapPin[];
  circle?: MapCircle;
  /** Lines drawn as wrong. */
  faults?: Point[][];
  /** What to show until the user touches the map. By default, everything on it. */
  frame?: Point[];
  /** Pixels to keep between `frame` and the sides of the map. */
  framePadding?: number;
  startsAtUser?: boolean;
  /** Each new function moves the camera once. */
  steer?(camera: Camera, size: Size): Camera;
  clustered?: boolean;
  /** A picture, without gestures or controls. */
  still?: boolean;
  onPinPress?(pin: MapPin): void;
  style?: StyleProp<ViewStyle>;
}

const NONE: never[] = [];

function MeasuredMap(props: MapCanvasProps & { size: Size }): ReactNode {
  const {
    areas: given = NONE,
    pins = NONE,
    faults = NONE,
    circle,
    size,
    steer,
    still,
    clustered = true,
    onPinPress,
  } = props;
  const { t } = useTranslation();
  const choice = useMapBase();
  const wantsGoogle = useAtomValue(onlineAtom) && choice.base !== "sketch";
  const [hasTiles, setHasTiles] = useState(false);
  if (hasTiles && !wantsGoogle) setHasTiles(false);

  const areas = useMemo(() => (circle ? [...given, areaOfCircle(circle)] : given), [given, circle]);
  const frame = useMemo(
    () => props.frame ?? [...areas.flatMap(({ polygon }) => polygon), ...pins],
    [props.frame, areas, pins],
  );
  const position = useOwnPosition(!still);
  const { camera, setCamera, stay } = useCamera({
    frame,
    size,
    position,
    covered: props.bottom ? size.height / 5 : 0,
    padding: props.framePadding,
    startsWide: wantsGoogle || !props.onPinDrop,
    startsAtUser: props.startsAtUser,
  });
  // A small picture would only cut the names off.
  const { markers, clusters } = useMarkers({ areas: still ? NONE : areas, pins, clustered, hasTiles }, camera, size);
  const [heap, setHeap] = useState<MapPin[]>();

  const obey = useEffectEvent((move: typeof steer) => move && setCamera(move(camera, size)));
  useEffect(() => void obey(steer), [steer]);

  function pressMarker(id: string): void {
    const [pin, cluster] = [pins.find((one) => one.id === id), clusters.find((one) => one.id === id)];
    stay();
    if (pin) onPinPress?.(pin);
    else if (cluster && cluster.splitsAt() > ZOOM.max && onPinPress) setHeap(cluster.pins());
    else if (cluster) setCamera(centredOn(cluster, Math.max(cluster.splitsAt() + 0.3, camera.zoom + 1)));
  }

  const base: MapBaseProps = {
    camera,
    size,
    faults,
    areas: usePaintedAreas(areas, hasTiles && choice.base === "satellite"),
    markers: position
      ? [...markers, { ...position, id: "position", look: "position", label: t("map.position.own") }]
      : markers,
    onCamera: setCamera,
    onMarkerPress: still ? undefined : pressMarker,
    onLongPress: props.onLongPress,
    onPinDrag: props.onPinDrag,
    onPinDrop: props.onPinDrop,
    onPress(point) {
      stay();
      props.onPress?.(point);
    },
  };

  // The sketch lies over Google's map until that has tiles, so there is never a blank screen to wait in front of.
  return (
    <>
      {wantsGoogle && (
        <View aria-hidden={!hasTiles} style={StyleSheet.absoluteFill}>
          <GoogleMap
            {...base}
            access={choice.access}
            satellite={choice.base === "satellite"}
            onTiles={setHasTiles}
            onCamera={(moved) => hasTiles && !still && setCamera(moved)}
          />
        </View>
      )}
      {!hasTiles && <SketchMap {...base} still={still} />}
      {!still && <MapControls {...props} camera={camera} choice={choice} onSketch={!hasTiles} onCamera={setCamera} />}
      {still && !hasTiles && (
        <View style={styles.corner}>
          <ScaleBar camera={camera} />
        </View>
      )}
      {heap && (
        <OptionsDialog
          label={t("map.onThisSpot")}
          options={heap.map(({ id, label }) => ({ value: id, label }))}
          value={null}
          onChange={pressMarker}
          onClose={() => setHeap(undefined)}
        />
      )}
    </>
  );
}

/** The app's one map. It fills its parent, and shows Google's tiles where it may and can, otherwise the sketch. */
export function MapCanvas({ style, ...props }: MapCanvasProps): ReactNode {
  const { paper } = useMapColors();
  const [size, setSize] = useState<Size>();
  return (
    <View
      // A screen that is hidden behind another measures nothing.
      onLayout={({ nativeEvent: { layout } }) => layout.width * layout.height > 0 && setSize(layout)}
      style={[styles.canvas, props.still && styles.still, { backgroundColor: paper }, style]}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: "hidden" },
  still: { pointerEvents: "none" },
  corner: { position: "absolute", left: SPACE.sm, bottom: SPACE.sm },
});
