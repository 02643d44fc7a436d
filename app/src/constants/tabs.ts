import type { IconName } from "./icons";

/** By the name of each tab's first screen. */
export const TABS = {
  News: { path: "news", icon: "newspaper-variant-outline", activeIcon: "newspaper-variant" },
  Map: { path: "map", icon: "map-outline", activeIcon: "map" },
  Calendar: { path: "calendar", icon: "calendar-month-outline", activeIcon: "calendar-month" },
  Board: { path: "board", icon: "pin-outline", activeIcon: "pin" },
  More: { path: "more", icon: "account-box-outline", activeIcon: "account-box" },
} as const satisfies Record<string, { path: string; icon: IconName; activeIcon: IconName }>;

export type TabRoot = keyof typeof TABS;

export const TAB_ROOTS = Object.keys(TABS) as TabRoot[];
