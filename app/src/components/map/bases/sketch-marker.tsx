import { memo, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { MARKER_SIZES } from "../../../constants/map-theme";
import { TARGET } from "../../../constants/theme";
import type { Pixel } from "../../../utils/map/projection";
import { layerOf, takesTaps, type MapPin } from "../../../utils/map/scene";
import { MarkerFace } from "./marker-face";

interface Props extends MapPin, Pixel {
  onPress?(id: string): void;
}

/** Its props are flat, so that a pan renders only the markers that it brings in. */
export const SketchMarker = memo(function SketchMarker({ x, y, onPress, ...pin }: Props): ReactNode {
  const { width, height } = pin.look === "name" ? MARKER_SIZES.name : { width: TARGET, height: TARGET };
  const place = { left: Math.round(x - width / 2), top: Math.round(y - height / 2), zIndex: layerOf(pin) };
  const face = <MarkerFace {...pin} />;

  if (onPress && takesTaps(pin)) {
    return (
      <Pressable
        role="button"
        aria-label={pin.label}
        onPress={() => onPress(pin.id)}
        style={({ pressed }) => [styles.marker, place, pressed && styles.pressed]}
      >
        {face}
      </Pressable>
    );
  }
  return (
    <View accessible role="img" aria-label={pin.label} style={[styles.marker, styles.inert, place]}>
      {face}
    </View>
  );
});

const styles = StyleSheet.create({
  marker: { position: "absolute", borderRadius: TARGET },
  inert: { pointerEvents: "none" },
  pressed: { opacity: 0.7 },
});
