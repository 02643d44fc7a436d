import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import type { ScreenName, ScreenParams } from "../../navigation/screens";
import type { TabRoot } from "../../navigation/tabs";

type Go<Names extends ScreenName> = <Name extends Names>(
  name: Name,
  ...params: object extends ScreenParams[Name] ? [ScreenParams[Name]?] : [ScreenParams[Name]]
) => void;

export interface Navigate {
  /** Opens a screen on top, in the current tab. */
  open: Go<ScreenName>;
  /** Opens it in place of the current one. */
  replace: Go<ScreenName>;
  /** Switches to a tab's first screen. */
  openTab: Go<TabRoot>;
  back(): void;
}

export function useNavigate(): Navigate {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      open: (name, ...[params]) => navigation.dispatch(CommonActions.navigate(name, params)),
      replace: (name, ...[params]) => navigation.dispatch(StackActions.replace(name, params)),
      openTab: (screen, ...[params]) =>
        navigation.dispatch(CommonActions.navigate(`${screen}Tab`, { screen, params, pop: true })),
      back: () => navigation.goBack(),
    }),
    [navigation],
  );
}
