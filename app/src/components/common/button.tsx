import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import type { IconName } from "../../constants/icons";
import { SPACE, type ColorName } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import type { PressAction } from "../../hooks/common/use-press";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

const LOOKS = {
  primary: { fill: "primary", ink: "onPrimary" },
  secondary: { fill: "primarySoft", ink: "primary" },
  danger: { fill: "dangerSoft", ink: "danger" },
  quiet: { fill: undefined, ink: "quiet" },
} satisfies Record<string, { fill?: ColorName; ink: ColorName }>;

interface Props {
  label: string;
  /** If it returns a promise, the button spins until that settles and shows its failure. */
  onPress: PressAction;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a wrapping row with its neighbours. */
  grow?: boolean;
  /** A fuller name, where several buttons have the same label. */
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, look = "primary", icon, busy, grow, style, ...props }: Props): ReactNode {
  const colors = useColors();
  const { fill, ink } = LOOKS[look];
  return (
    <Touchable
      {...props}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, grow && styles.grow, style]}
    >
      {(running) => (
        <>
          {running || busy ? (
            <ActivityIndicator aria-hidden color={colors[ink]} />
          ) : (
            icon && <Icon name={icon} color={ink} size={20} />
          )}
          <AppText variant="strong" color={ink} center>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    maxWidth: "100%",
  },
  grow: { flexGrow: 1 },
});
