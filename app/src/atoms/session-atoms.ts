import type { User } from "@waidkreis/contracts/schemas/account";
import { atom } from "jotai";
import type { ErrorCode } from "../api/api-error";
import { wipeMediaCopies } from "../services/media-copies";
import { closeQueryStorage, openQueryStorage, wipeQueryStorage } from "../services/query-storage";
import { readStored, writeStored } from "../services/storage";
import { readToken, writeToken } from "../services/token-store";
import { signInRequestAtom } from "./link-atoms";
import { store } from "./store";

export interface Session {
  token: string;
  user: User;
}

const USER_KEY = "session-user";

export const sessionAtom = atom<Session | null>(null);
/** Why the server ended the last session, for the sign-in screen to say. */
export const signOutReasonAtom = atom<ErrorCode | null>(null);

/** The name of the group whose join request ended without approval, for the welcome screen to show. */
export const closedRequestGroupNameAtom = atom<string | null>(null);

/** Rejects if the keychain cannot be read, which is no sign-out. */
export async function loadStoredSession(): Promise<void> {
  const [token, user] = await Promise.all([readToken(), readStored<User>(USER_KEY)]);
  if (token === (store.get(sessionAtom)?.token ?? null)) return;
  store.set(sessionAtom, null);
  closeQueryStorage();
  // A token without a user has outlived a reinstall.
  if (!token || !user) return;
  await openQueryStorage(user.id);
  store.set(sessionAtom, { token, user });
}

export async function beginSession(session: Session): Promise<void> {
  await endSession();
  await writeStored(USER_KEY, session.user);
  await writeToken(session.token);
  await openQueryStorage(session.user.id);
  store.set(sessionAtom, session);
}

/** Wipes the token and the group's data. The user's outbox stays for their next sign-in. */
export async function endSession(reason: ErrorCode | null = null): Promise<void> {
  store.set(signOutReasonAtom, reason);
  store.set(signInRequestAtom, null);
  store.set(closedRequestGroupNameAtom, null);
  store.set(sessionAtom, null);
  await Promise.all([writeToken(null), writeStored(USER_KEY, undefined), wipeQueryStorage(), wipeMediaCopies()]);
}

export function endRefusedSession(token: string, reason: ErrorCode): void {
  if (store.get(sessionAtom)?.token === token) void endSession(reason);
}

/** What decides which screens and data a user has. */
export function standingOf(user: User | undefined): string {
  return [user?.id, user?.groupId, user?.role, user?.status].join();
}

export async function updateSessionUser(user: User): Promise<void> {
  const session = store.get(sessionAtom);
  if (session?.user.id !== user.id || JSON.stringify(session.user) === JSON.stringify(user)) return;
  if (standingOf(session.user) !== standingOf(user)) {
    // What they could read before may be closed to them now.
    await Promise.all([wipeQueryStorage(), wipeMediaCopies()]);
    await openQueryStorage(user.id);
  }
  if (store.get(sessionAtom)?.token !== session.token) return;
  if (session.user.group && !user.group) store.set(closedRequestGroupNameAtom, session.user.group.name);
  store.set(sessionAtom, { ...session, user });
  await writeStored(USER_KEY, user);
}
