import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "../../hooks/common/use-colors";
import { AppText } from "./app-text";

export function NumberBadge({ count }: { count: number | undefined }): ReactNode {
  const colors = useColors();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.attention }]}>
      <AppText variant="tiny" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > 99 ? "99+" : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    borderRadius: 11,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
  },
});
