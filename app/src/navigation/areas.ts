import { accessRefusal } from "@waidkreis/contracts/rules/access";
import type { User } from "@waidkreis/contracts/schemas/account";
import { screens, type ScreenName } from "./screens";
import { TAB_ROOTS } from "./tabs";

const LONE_ROOTS = ["SignIn", "Welcome", "Adverts"] as const;
const ROOTS: readonly ScreenName[] = [...TAB_ROOTS, ...LONE_ROOTS];

/** The first screen of someone who gets one stack instead of the tabs. */
export function loneRootFor(user: User | undefined): (typeof LONE_ROOTS)[number] | undefined {
  if (!user) return "SignIn";
  if (user.role === "advertiser") return "Adverts";
  return user.group ? undefined : "Welcome";
}

export function mayOpen(name: ScreenName, user: User | undefined): boolean {
  const { access } = screens[name];
  return access === "newcomer" ? loneRootFor(user) === "Welcome" : !accessRefusal(access, user);
}

/** Every stack can show all of these, so a screen opens in the tab that the user is in. */
export function stackedScreensFor(user: User | undefined): ScreenName[] {
  return (Object.keys(screens) as ScreenName[]).filter((name) => !ROOTS.includes(name) && mayOpen(name, user));
}
