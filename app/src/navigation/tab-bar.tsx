import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/common/app-text";
import { NumberBadge } from "../components/common/number-badge";
import { Icon } from "../components/common/icon";
import { Touchable } from "../components/common/touchable";
import { TAB_ROOTS, TABS } from "../constants/tabs";
import { SPACE } from "../constants/theme";
import { useColors } from "../hooks/common/use-colors";
import { useDesk } from "../hooks/common/use-desk";
import { useMoreCount } from "../hooks/home/use-more-count";
import { screens, type ScreenName } from "./screens";

/** The bar below the screens, or on a desk the rail beside them. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const desk = useDesk();
  const moreCount = useMoreCount();
  const tab = state.routes[state.index];
  const inFront = tab && (getFocusedRouteNameFromRoute(tab) as ScreenName | undefined);
  if (inFront && screens[inFront].immersive) return null;

  function press(index: number): void {
    const { key, name } = state.routes[index] ?? {};
    // On this event the active tab's stack returns to its first screen.
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    if (name && index !== state.index) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        desk ? styles.rail : styles.bar,
        { backgroundColor: colors.card, borderColor: colors.hairline, paddingBottom: insets.bottom },
      ]}
    >
      {TAB_ROOTS.map((root, index) => {
        const { path, icon, activeIcon } = TABS[root];
        const active = index === state.index;
        const color = active ? "primary" : "muted";
        const count = root === "More" ? moreCount : 0;
        const label = t(`common.tabs.${path}`);
        return (
          <Touchable
            key={root}
            role="tab"
            aria-selected={active}
            aria-label={count ? `${label} (${count})` : label}
            onPress={() => press(index)}
            style={desk ? [styles.railTab, active && { backgroundColor: colors.primarySoft }] : styles.barTab}
          >
            <Icon name={active ? activeIcon : icon} color={color} size={26} />
            <AppText
              variant={desk ? "strong" : "tiny"}
              color={color}
              grow={desk}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </AppText>
            <View style={!desk && styles.count}>
              <NumberBadge count={count} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  barTab: { flex: 1, minWidth: 0, alignItems: "center", gap: 2, paddingVertical: SPACE.sm },
  count: { position: "absolute", top: 2, left: "54%" },
  rail: { width: 208, gap: SPACE.xs, padding: SPACE.sm, borderRightWidth: 1 },
  railTab: { flexDirection: "row", alignItems: "center", gap: SPACE.md, paddingHorizontal: SPACE.md },
});
