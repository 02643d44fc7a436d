import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../hooks/common/use-colors";
import { Icon } from "../common/icon";

/** Lies in the middle of a poster, to show that it is a video's. */
export function PlayMark({ size = 64 }: { size?: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, styles.centred]}>
      <View style={[styles.centred, { width: size, height: size, borderRadius: size, backgroundColor: colors.scrim }]}>
        <Icon name="play" color="white" size={size * 0.625} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
