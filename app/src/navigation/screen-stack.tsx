import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, type ComponentType, type ReactNode } from "react";
import { ScreenBoundary } from "../components/common/screen-boundary";
import type { ScreenEntry } from "./screen-entry";

/** A stack's screens by route name. The first entry is the initial route. */
export type StackScreens = Record<string, ScreenEntry<never>>;

type RouteParams = { id?: string; outboxId?: string } | undefined;

const Stack = createNativeStackNavigator<Record<string, RouteParams>>();

// iOS 26 starts the back gesture anywhere on the screen by default, which cancels pans on maps and zoomed images.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function createStackLinking(screens: StackScreens): {
  initialRouteName?: string;
  screens: Record<string, string>;
} {
  return {
    initialRouteName: Object.keys(screens)[0],
    screens: Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path])),
  };
}

/** Navigating to a different record id pushes a route. A double tap repeats the id and pushes only one. */
function getRouteId({ params }: { params: RouteParams }): string | undefined {
  return params?.outboxId ?? params?.id;
}

export const ScreenStack = memo(function ScreenStack({ screens }: { screens: StackScreens }): ReactNode {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {Object.entries(screens).map(([name, entry], index) => {
        const Component = entry.Component as ComponentType<object>;
        const isInitialRoute = index === 0;
        return (
          <Stack.Screen key={name} name={name} getId={isInitialRoute ? undefined : getRouteId}>
            {({ route }) => (
              <ScreenBoundary>
                <Component {...route.params} />
              </ScreenBoundary>
            )}
          </Stack.Screen>
        );
      })}
    </Stack.Navigator>
  );
});
