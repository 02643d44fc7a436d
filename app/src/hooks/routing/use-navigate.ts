import { CommonActions, NavigationRouteContext, StackActions, useNavigation } from "@react-navigation/native";
import { use, useMemo } from "react";
import type { ScreenName, ScreenParams } from "../../navigation/screens";
import type { TabRoot } from "../../constants/tabs";

type Go<Names extends ScreenName> = <Name extends Names>(
  name: Name,
  ...params: object extends ScreenParams[Name] ? [ScreenParams[Name]?] : [ScreenParams[Name]]
) => void;

export interface Navigate {
  /** Opens a screen on top, in the current tab. */
  open: Go<ScreenName>;
  /** Switches to a tab's first screen. */
  openTab: Go<TabRoot>;
  /** Removes the caller's own screen, which after a slow save may be covered by another or already gone. */
  back(): void;
}

export function useNavigate(): Navigate {
  const navigation = useNavigation();
  const routeKey = use(NavigationRouteContext)?.key;
  return useMemo(
    () => ({
      open: (name, ...[params]) => navigation.dispatch(CommonActions.navigate(name, params)),
      openTab: (screen, ...[params]) =>
        navigation.dispatch(CommonActions.navigate(`${screen}Tab`, { screen, params, pop: true })),
      back() {
        const stack = navigation.getState();
        if (!stack?.routes.some(({ key }) => key === routeKey)) return;
        navigation.dispatch({ ...StackActions.pop(), source: routeKey, target: stack.key });
      },
    }),
    [navigation, routeKey],
  );
}
