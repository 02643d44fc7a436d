import { accessRefusal } from "@waidkreis/contracts/rules/access";
import type { User } from "@waidkreis/contracts/schemas/account";
import { AwaitingApprovalScreen } from "../components/auth/awaiting-approval-screen";
import { TAB_ROOTS, TABS } from "../constants/tabs";
import type { StackScreens } from "./screen-stack";
import { screens, type ScreenName } from "./screens";

export interface TabStack {
  name: string;
  path: string;
  stack: StackScreens;
}

const ROOT_SCREENS: ScreenName[] = [...TAB_ROOTS, "SignIn", "Welcome", "Adverts"];
const PUSHABLE_SCREENS = (Object.keys(screens) as ScreenName[]).filter((name) => !ROOT_SCREENS.includes(name));

/** The initial route of a user who gets a single stack, or undefined for a user who gets the tabs. */
export function getSingleStackRoot({ role, group }: User): ScreenName | undefined {
  if (role === "advertiser") return "Adverts";
  return group ? undefined : "Welcome";
}

function canOpenScreen(user: User, name: ScreenName): boolean {
  const { access } = screens[name];
  return access === "newcomer" ? getSingleStackRoot(user) === "Welcome" : !accessRefusal(access, user);
}

/** Every stack registers all screens that `user` may open, so navigation stays in the current tab. */
export function createStack(user: User, root: ScreenName): StackScreens {
  const allowedNames = PUSHABLE_SCREENS.filter((name) => canOpenScreen(user, name));
  return {
    [root]: canOpenScreen(user, root) ? screens[root] : { ...screens[root], Component: AwaitingApprovalScreen },
    ...Object.fromEntries(allowedNames.map((name) => [name, screens[name]])),
  };
}

export function createTabStacks(user: User): TabStack[] {
  return TAB_ROOTS.map((root) => ({ name: `${root}Tab`, path: TABS[root].path, stack: createStack(user, root) }));
}
