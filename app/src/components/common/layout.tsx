import type { ReactNode, Ref } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { SPACE, type Space } from "../../constants/theme";

interface Props extends ViewProps {
  gap?: Space;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space of its parent. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = "md", align, justify, grow, style, ...props }: Props): ReactNode {
  return (
    <View
      {...props}
      style={[{ gap: SPACE[gap], alignItems: align, justifyContent: justify }, grow && { flex: 1 }, style]}
    />
  );
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: "row", alignContent: "center", flexWrap: wrap ? "wrap" : "nowrap" }, style]}
    />
  );
}
