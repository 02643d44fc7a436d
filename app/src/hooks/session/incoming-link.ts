import { deferredPathAtom, inviteCodeAtom, signInTokenAtom } from "../../atoms/link-atoms";
import { sessionAtom } from "../../atoms/session-atoms";
import { store } from "../../atoms/store";
import { TABS } from "../../constants/tabs";

const TAB_PATHS = Object.values(TABS).map(({ path }) => path);
const SCREEN_PATH_PATTERN = new RegExp(`/(${TAB_PATHS.join("|")})([/?][^#]*)?$`);

export function handleIncomingLink(url: string): void {
  const path = SCREEN_PATH_PATTERN.exec(url)?.[0];
  const token = /sign-in#token=([\w-]+)/.exec(url)?.[1];
  const code = /join#code=([\w-]+)/.exec(url)?.[1];
  if (token) store.set(signInTokenAtom, token);
  if (code) store.set(inviteCodeAtom, code);
  if (path && !store.get(sessionAtom)) store.set(deferredPathAtom, path);
}
