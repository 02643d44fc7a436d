import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { IconName } from "../../constants/icons";
import { SPACE } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import type { PressAction } from "../../hooks/common/use-press";
import { AppText } from "./app-text";
import { Card } from "./card";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

export interface StripAction {
  icon: IconName;
  label: string;
  onPress: PressAction;
  danger?: boolean;
}

/** A detail screen's row of labelled icons. Entries that are false are left out. */
export function ActionStrip({ actions }: { actions: (StripAction | false | undefined)[] }): ReactNode {
  const colors = useColors();
  const shown = actions.filter((action) => !!action);
  if (shown.length === 0) return null;
  return (
    <Card gap="none" padding="xs" style={styles.strip}>
      {shown.map(({ icon, label, onPress, danger }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          {(busy) => (
            <>
              {busy ? (
                <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
              ) : (
                <Icon name={icon} color={danger ? "danger" : "primary"} />
              )}
              <AppText variant="smallStrong" color={danger ? "danger" : "ink"} center>
                {label}
              </AppText>
            </>
          )}
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap" },
  action: { flexGrow: 1, alignItems: "center", gap: SPACE.xs, padding: SPACE.sm, maxWidth: "100%" },
  spinner: { height: 24 },
});
