import type { Access } from "@waidkreis/contracts/routes/route";
import type { ReactNode } from "react";

export interface ScreenEntry<Params> {
  /** Below the tab's own segment. Params that it does not name go in the query string. */
  path: string;
  /** Gets the params, all strings, as its props. */
  Component(params: Params): ReactNode;
  /** "newcomer" is someone signed in who has neither a group nor a business yet. */
  access: Access | "newcomer";
  /** Hides the tabs while the screen is in front. */
  immersive?: boolean;
}

export function screen<Params = object>(
  path: string,
  Component: ScreenEntry<Params>["Component"],
  access: ScreenEntry<Params>["access"] = "member",
): ScreenEntry<Params> {
  return { path, Component, access };
}
