import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "../../constants/icons";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import type { PressAction } from "../../hooks/common/use-press";
import { AppText } from "./app-text";
import { Icon } from "./icon";
import { Row } from "./layout";
import { Touchable } from "./touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** In a select's list: a second line, and the heading that the option stands under. */
  hint?: string;
  group?: string;
}

interface ChipProps extends Pick<Option<unknown>, "label" | "icon"> {
  selected: boolean;
  onPress: PressAction;
  role?: "radio" | "checkbox";
}

export function Chip({ label, icon, selected, onPress, role = "radio" }: ChipProps): ReactNode {
  const colors = useColors();
  const ink = selected ? "onPrimary" : "ink";
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: selected ? colors.primary : colors.card,
          borderColor: selected ? colors.primary : colors.outline,
        },
      ]}
    >
      {icon && <Icon name={icon} color={ink} size={20} />}
      <AppText variant="strong" color={ink} center>
        {label}
      </AppText>
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): unknown;
}

/** One of a few, all in sight. */
export function Chips<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    maxWidth: "100%",
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
  },
});
