import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "../../constants/icons";
import { SPACE } from "../../constants/theme";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Column } from "./layout";
import { Touchable } from "./touchable";

const MARKS = {
  switch: { on: "toggle-switch", off: "toggle-switch-off-outline", size: 48 },
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline", size: 28 },
  radio: { on: "radiobox-marked", off: "radiobox-blank", size: 24 },
} satisfies Record<string, { on: IconName; off: IconName; size: number }>;

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): unknown;
  role?: keyof typeof MARKS;
  disabled?: boolean;
}

/** A switch, check box or radio button whose whole row is the target. */
export function Toggle({ label, hint, value, onChange, role = "switch", disabled }: Props): ReactNode {
  const { on, off, size } = MARKS[role];
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, role === "switch" && styles.markLast]}
    >
      <Icon name={value ? on : off} color={value ? "primary" : "muted"} size={size} />
      <Column gap="none" grow style={styles.labels}>
        <AppText>{label}</AppText>
        {hint ? <AppText variant="small">{hint}</AppText> : null}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  labels: { paddingVertical: SPACE.xs },
  markLast: { flexDirection: "row-reverse" },
});
