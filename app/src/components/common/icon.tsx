import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "../../constants/icons";
import type { ColorName } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({ name, color = "ink", size = 24 }: Props): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons name={name} size={size} color={colors[color]} style={{ lineHeight: size }} />
    </View>
  );
});
