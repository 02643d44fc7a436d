import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { RADIUS, SPACE, TARGET } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import { useFormat } from "../../hooks/common/use-format";
import { writeDistance } from "../../utils/map/coordinates";
import { gridStep, type Camera } from "../../utils/map/projection";
import { AppText } from "../common/app-text";

export function NorthArrow(): ReactNode {
  const { t } = useTranslation();
  const { panel, hairline, attention, quiet } = useColors();
  return (
    <View accessible role="img" aria-label={t("map.north")} style={styles.inert}>
      <Svg width={TARGET} height={TARGET} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={23} fill={panel} stroke={hairline} />
        <G fill="none" strokeWidth={1.4} strokeLinejoin="round" strokeLinecap="round">
          <Path d="M21 14V7l6 7V7" stroke={quiet} />
          <Path d="M24 18l7 21-7-5-7 5z" stroke={attention} />
          <Path d="M24 18v16l-7 5z" fill={attention} />
        </G>
      </Svg>
    </View>
  );
}

/** As long as the side of a grid square. */
export function ScaleBar({ camera }: { camera: Camera }): ReactNode {
  const { t } = useTranslation();
  const { panel, quiet } = useColors();
  const { metres, pixels } = gridStep(camera);
  const distance = writeDistance(metres, useFormat());
  return (
    <View
      accessible
      role="img"
      aria-label={t("map.scale", { distance })}
      style={[styles.inert, styles.scale, { backgroundColor: panel }]}
    >
      <AppText variant="tiny" color="quiet" maxFontSizeMultiplier={1.3}>
        {distance}
      </AppText>
      <View style={[styles.bar, { width: pixels, borderColor: quiet }]}>
        {[0, 1, 2].map((part) => (
          <View key={part} style={[styles.fifth, { backgroundColor: quiet }]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: "none" },
  scale: { gap: 2, borderRadius: RADIUS, paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  bar: { height: 6, borderWidth: 1, flexDirection: "row", justifyContent: "space-between" },
  fifth: { width: "20%" },
});
