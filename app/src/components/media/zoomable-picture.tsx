import { useRef, useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { usePictureZoom } from "../../hooks/media/use-picture-zoom";
import type { Extent } from "../../utils/picture-zoom";
import { Picture } from "./picture";
import { ZoomButtons } from "./zoom-buttons";

interface Props {
  of: string;
  label: string;
  onSwipe?(step: 1 | -1): void;
}

export function ZoomablePicture({ of, label, onSwipe }: Props): ReactNode {
  const frame = useRef<View>(null);
  const [extent, setExtent] = useState<Extent>();
  const { zoom, zoomBy, frameProps } = usePictureZoom(frame, extent, onSwipe);
  const transform = [{ translateX: zoom.x }, { translateY: zoom.y }, { scale: zoom.scale }];
  return (
    <View style={styles.fill}>
      <View ref={frame} {...frameProps} style={styles.frame}>
        <Picture
          of={of}
          size="full"
          fit="contain"
          label={label}
          onLoad={setExtent}
          style={[styles.fill, { transform }]}
        />
      </View>
      <ZoomButtons onZoom={zoomBy} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser would otherwise take a pinch for itself.
  frame: { flex: 1, overflow: "hidden", ...Platform.select({ web: { touchAction: "none", userSelect: "none" } }) },
});
