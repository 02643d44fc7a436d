import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple, type TouchableRippleProps } from "react-native-paper";
import { RADIUS, TARGET } from "../../constants/theme";
import { usePress, type PressAction } from "../../hooks/common/use-press";
import { useTapHandler } from "../../hooks/common/use-tap-handler";

interface Props extends Omit<TouchableRippleProps, "onPress" | "style" | "children"> {
  onPress: PressAction;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((busy: boolean) => ReactNode);
}

/** The base of everything that can be tapped: large enough for a glove, visibly pressed, and deaf to a double tap. */
export function Touchable({ onPress, style, children, ...props }: Props): ReactNode {
  const { press, busy } = usePress(onPress);
  const handleTap = useTapHandler(press);
  return (
    <TouchableRipple
      role="button"
      aria-busy={busy}
      {...props}
      onPress={handleTap}
      style={[styles.target, style, props.disabled && styles.dimmed]}
    >
      <>{typeof children === "function" ? children(busy) : children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, borderRadius: RADIUS, justifyContent: "center" },
  dimmed: { opacity: 0.5 },
});
