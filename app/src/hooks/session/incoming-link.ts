import { deferredPathAtom, inviteCodeAtom, signInTokenAtom } from "../../atoms/link-atoms";
import { sessionAtom } from "../../atoms/session-atoms";
import { store } from "../../atoms/store";

export function handleIncomingLink(url: string): void {
  const path = /\/(news|map|calendar|board|more)([/?][^#]*)?$/.exec(url)?.[0];
  const token = /sign-in#token=([\w-]+)/.exec(url)?.[1];
  const code = /join#code=([\w-]+)/.exec(url)?.[1];
  if (token) store.set(signInTokenAtom, token);
  if (code) store.set(inviteCodeAtom, code);
  if (path && !store.get(sessionAtom)) store.set(deferredPathAtom, path);
}
