import type { Point } from "@waidkreis/contracts/schemas/common";
import { startTransition, useLayoutEffect, useRef, useState, useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";
import { useMapColors } from "../../../hooks/map/use-map-colors";
import { useSketchInput } from "../../../hooks/map/use-sketch-input";
import { LiveCamera } from "../../../utils/map/live-camera";
import { minus, project, type Camera, type Pixel } from "../../../utils/map/projection";
import type { MapBaseProps } from "../../../utils/map/scene";
import { SketchGestures } from "../../../utils/map/sketch-gestures";
import { SketchMarker } from "./sketch-marker";
import { SketchSheet } from "./sketch-sheet";

const ORIGIN_SPACING = 8192;

/** The world pixel that all is placed from. It seldom changes in a pan, and keeps the numbers small enough for floats. */
function originNear(camera: Camera): Pixel {
  const { x, y } = project(camera, camera.zoom);
  const snapped = (value: number): number => Math.round(value / ORIGIN_SPACING) * ORIGIN_SPACING;
  return { x: snapped(x), y: snapped(y) };
}

interface CarrierProps extends Pick<MapBaseProps, "camera" | "size"> {
  live: LiveCamera;
  children: ReactNode;
}

/** The only part that renders in every frame of a gesture. */
function Carrier({ live, camera, size, children }: CarrierProps): ReactNode {
  const view = useSyncExternalStore(live.subscribe, live.current);
  const scale = 2 ** (view.zoom - camera.zoom);
  const { x, y } = minus(originNear(camera), project(view, camera.zoom));
  const transform = [
    { translateX: Math.round(size.width / 2 + x * scale) },
    { translateY: Math.round(size.height / 2 + y * scale) },
    { scale },
  ];
  return <View style={[styles.carrier, { transform }]}>{children}</View>;
}

export function SketchMap({ still, ...props }: MapBaseProps & { still?: boolean }): ReactNode {
  const { camera, size, areas, faults, markers, onCamera, onMarkerPress, onPinDrag, onPinDrop } = props;
  const { t } = useTranslation();
  const { paper } = useMapColors();
  const surface = useRef<View>(null);
  const [live] = useState(() => new LiveCamera(camera));
  const [gestures] = useState(() => new SketchGestures(live));
  const [dragged, setDragged] = useState<{ id: string; point: Point }>();
  const input = useSketchInput(surface, gestures);
  const origin = originNear(camera);

  useLayoutEffect(() => live.follow(camera), [live, camera]);
  useLayoutEffect(() => {
    live.reportTo((moved) => startTransition(() => onCamera(moved)));
    gestures.listen({
      ...props,
      onPinDrag(id, point) {
        setDragged({ id, point });
        onPinDrag?.(id, point);
      },
      onPinDrop(id, point) {
        setDragged(undefined);
        onPinDrop?.(id, point);
      },
    });
  });

  return (
    <View
      ref={surface}
      role="group"
      aria-label={t("map.bases.sketch")}
      tabIndex={still ? undefined : 0}
      {...input}
      style={[StyleSheet.absoluteFill, styles.surface, { backgroundColor: paper }]}
    >
      <Carrier live={live} camera={camera} size={size}>
        <SketchSheet camera={camera} size={size} origin={origin} areas={areas} faults={faults} />
        {markers.map((marker) => (
          <SketchMarker
            key={marker.id}
            {...marker}
            {...minus(project(marker.id === dragged?.id ? dragged.point : marker, camera.zoom), origin)}
            onPress={onMarkerPress && gestures.pressMarker}
          />
        ))}
      </Carrier>
    </View>
  );
}

// Unlike "hidden", "clip" does not scroll when the keyboard's focus reaches a pin outside the view.
const IN_BROWSERS = { overflow: "clip", touchAction: "none", userSelect: "none", cursor: "grab", outlineOffset: -2 };

const styles = StyleSheet.create({
  surface: Platform.OS === "web" ? (IN_BROWSERS as unknown as ViewStyle) : { overflow: "hidden" },
  carrier: {
    position: "absolute",
    width: 1,
    height: 1,
    transformOrigin: "left top",
    ...Platform.select({ web: { willChange: "transform" } }),
  },
});
