import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SPACE, type ColorName, type Space } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import type { PressAction } from "../../hooks/common/use-press";
import { Touchable } from "./touchable";

interface Props extends ViewProps {
  /** Makes the whole card one button. It must then hold no other. */
  onPress?: PressAction;
  /** "sand" makes a banner. */
  fill?: ColorName;
  gap?: Space;
  padding?: Space;
}

export function Card({ onPress, fill = "card", gap = "sm", padding = "md", style, ...props }: Props): ReactNode {
  const colors = useColors();
  const look = [styles.card, { backgroundColor: colors[fill], gap: SPACE[gap], padding: SPACE[padding] }, style];
  return onPress ? <Touchable {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS, overflow: "hidden" } });
