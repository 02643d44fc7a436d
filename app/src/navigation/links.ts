import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import type { User } from "@waidkreis/contracts/schemas/account";
import { APP_LINK_PREFIX } from "../constants/links";
import { loneRootFor, stackedScreensFor } from "./areas";
import { screens, type ScreenName } from "./screens";
import { TAB_ROOTS, TABS } from "./tabs";

/** Gives every screen that this user may open a URL, such as /map/facilities/:id. */
export function linksFor(user: User | undefined, serverUrl: string): LinkingOptions<ParamListBase> {
  const stack = (root: ScreenName): { initialRouteName: string; screens: Record<string, string> } => ({
    initialRouteName: root,
    screens: Object.fromEntries([root, ...stackedScreensFor(user)].map((name) => [name, screens[name].path])),
  });
  const loneRoot = loneRootFor(user);
  const tabs = (): object =>
    Object.fromEntries(TAB_ROOTS.map((root) => [`${root}Tab`, { path: TABS[root].path, ...stack(root) }]));
  return { prefixes: [APP_LINK_PREFIX, serverUrl], config: loneRoot ? stack(loneRoot) : { screens: { ...tabs() } } };
}
