import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { IconName } from "../../constants/icons";
import type { ColorName } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import type { PressAction } from "../../hooks/common/use-press";
import { NumberBadge } from "./number-badge";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: PressAction;
  color?: ColorName;
  fill?: ColorName;
  count?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, color = "ink", fill, count, style, ...props }: Props): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      aria-label={count ? `${label} (${count})` : label}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      {(busy) => (
        <>
          {busy ? <ActivityIndicator aria-hidden color={colors[color]} /> : <Icon name={icon} color={color} />}
          <View style={styles.count}>
            <NumberBadge count={count} />
          </View>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
  count: { position: "absolute", top: 2, right: 0 },
});
