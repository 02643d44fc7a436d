import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { TYPE, type ColorName } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  center?: boolean;
  /** Takes the free width of its row. */
  grow?: boolean;
}

export function AppText({ variant = "body", color, center, grow, style, ...props }: Props): ReactNode {
  const colors = useColors();
  const shade = color ?? (variant === "label" || variant === "small" ? "muted" : "ink");
  return (
    <Text
      android_hyphenationFrequency="normal"
      {...props}
      style={[
        TYPE[variant],
        styles.text,
        { color: colors[shade] },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  center: { textAlign: "center" },
  grow: { flex: 1 },
});
