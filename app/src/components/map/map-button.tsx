import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "../../constants/icons";
import { AppText } from "../common/app-text";
import { NumberBadge } from "../common/number-badge";
import { Icon } from "../common/icon";
import { MapPanel } from "./map-panel";

interface Props {
  icon?: IconName;
  /** Its accessible name. */
  label: string;
  /** What it shows beside the icon, if there is room for a word. */
  text?: string;
  count?: number;
  onPress(): void;
}

export function MapButton({ icon, label, text, count, onPress }: Props): ReactNode {
  return (
    <MapPanel aria-label={count ? `${label} (${count})` : label} padding="sm" onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={22} />}
      {text ? (
        <AppText variant="strong" maxFontSizeMultiplier={1.3} style={styles.text}>
          {text}
        </AppText>
      ) : null}
      <NumberBadge count={count} />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center" },
  text: { paddingHorizontal: 2 },
});
