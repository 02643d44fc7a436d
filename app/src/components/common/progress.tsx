import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";

export function Progress({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const colors = useColors();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.hairline }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { width: "100%", height: 6, borderRadius: RADIUS } });
