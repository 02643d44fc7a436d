import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS, SPACE, TARGET, TYPE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

export type InputProps = TextInputProps & { label: string; error?: boolean; ref?: Ref<TextInput> };

/** A bare text box. `label` is its accessible name; a field shows it too. */
export function Input({ label, error, style, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const { dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const calm = focused ? colors.primary : colors.outline;
  const edge = error ? colors.danger : calm;
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? "dark" : "light"}
      {...props}
      onFocus={(event) => {
        setFocused(true);
        props.onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        props.onBlur?.(event);
      }}
      style={[
        styles.box,
        props.multiline && styles.lines,
        {
          backgroundColor: colors.card,
          color: colors.ink,
          borderColor: edge,
          outlineColor: edge,
          outlineWidth: focused || error ? 1 : 0,
        },
        style,
      ]}
    />
  );
}

export function SearchInput({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange(value: string): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.search}>
      <Input
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        inputMode="search"
        autoCorrect={false}
        style={styles.searchText}
      />
      <View style={styles.lens}>
        <Icon name="magnify" color="muted" />
      </View>
      {value ? (
        <IconButton icon="close" label={t("common.clearSearch")} onPress={() => onChange("")} style={styles.clear} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: "100%",
    minHeight: TARGET,
    borderWidth: 1,
    borderRadius: RADIUS,
    outlineStyle: "solid",
    padding: SPACE.md,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
  },
  lines: { minHeight: 132, textAlignVertical: "top" },
  search: { justifyContent: "center" },
  searchText: { paddingLeft: TARGET - SPACE.xs, paddingRight: TARGET },
  lens: { position: "absolute", left: SPACE.md, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});
