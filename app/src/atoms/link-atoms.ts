import { atom } from "jotai";
import { storedAtom } from "./stored-atom";

/** The token of an opened sign-in link, until the user taps to spend it. */
export const signInTokenAtom = atom<string | null>(null);
/** Stored, because the mailed sign-in link opens in another tab than the invitation did. */
export const inviteCodeAtom = storedAtom("invite-code", "");

/** Stored, because the system may close the app or reload the page while the user reads the sign-in mail. */
export const signInRequestAtom = storedAtom<{ email: string; expiresAt: number } | null>("sign-in-request", null);

/** The path of a deep link that was opened without a session. It becomes the initial route after sign-in. */
export const deferredPathAtom = storedAtom("deferred-path", "");
