import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useDesk } from "../hooks/common/use-desk";
import { ScreenStack, type StackScreens } from "./screen-stack";
import { TabBar } from "./tab-bar";
import type { TabStack } from "./user-stacks";

const Tabs = createBottomTabNavigator();

function Tab({ stack }: { stack: StackScreens }): ReactNode {
  // In a browser a tab that merely lies behind another could still be reached with the keyboard.
  const hidden = !useIsFocused() && Platform.OS === "web";
  return (
    <View style={{ flex: 1, display: hidden ? "none" : "flex" }}>
      <ScreenStack screens={stack} />
    </View>
  );
}

export function HomeTabs({ tabs }: { tabs: TabStack[] }): ReactNode {
  const desk = useDesk();
  return (
    <Tabs.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: desk ? "left" : "bottom" }}
    >
      {tabs.map(({ name, stack }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <Tab stack={stack} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
