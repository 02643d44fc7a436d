import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useDesk } from "../hooks/common/use-desk";
import { ScreenStack } from "./screen-stack";
import { TabBar } from "./tab-bar";
import { TAB_ROOTS, type TabRoot } from "./tabs";

const Tabs = createBottomTabNavigator();

function Tab({ root }: { root: TabRoot }): ReactNode {
  // In a browser a tab that merely lies behind another could still be reached with the keyboard.
  const hidden = !useIsFocused() && Platform.OS === "web";
  return (
    <View style={{ flex: 1, display: hidden ? "none" : "flex" }}>
      <ScreenStack root={root} />
    </View>
  );
}

export function HomeTabs(): ReactNode {
  const desk = useDesk();
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: desk ? "left" : "bottom" }}
    >
      {TAB_ROOTS.map((root) => (
        <Tabs.Screen key={root} name={`${root}Tab`}>
          {() => <Tab root={root} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
