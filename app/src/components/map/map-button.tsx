import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "../../constants/icons";
import { SPACE } from "../../constants/theme";
import { AppText } from "../common/app-text";
import { CountBadge } from "../common/count-badge";
import { Icon } from "../common/icon";
import { MapPanel } from "./map-panel";

interface Props {
  icon: IconName;
  /** Its accessible name. */
  label: string;
  /** What it shows beside the icon, if there is room for a word. */
  text?: string;
  count?: number;
  onPress(): void;
}

export function MapButton({ icon, label, text, count, onPress }: Props): ReactNode {
  return (
    <MapPanel
      aria-label={count ? `${label} (${count})` : label}
      padding="xs"
      onPress={onPress}
      style={[styles.button, Boolean(text) && styles.wide]}
    >
      <Icon name={icon} size={22} />
      {text ? (
        <AppText variant="strong" maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      ) : null}
      <CountBadge count={count} />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center" },
  wide: { paddingLeft: SPACE.md, paddingRight: SPACE.md },
});
