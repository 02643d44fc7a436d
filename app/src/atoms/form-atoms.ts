import { atom } from "jotai";
import type { FormBackup } from "../services/form-backup";
import { signInTokenAtom } from "./link-atoms";
import { store } from "./store";

export const unsavedFormsAtom = atom(0);

/** Holds a backup until its form has mounted. */
export const recoveredFormAtom = atom<FormBackup>();

const reloadLosesNothingAtom = atom((get) => get(unsavedFormsAtom) === 0 && !get(signInTokenAtom));

/** Reloads as soon as that costs the user nothing. */
export function reloadWhenIdle(reload: () => void): void {
  // The pause lets a form that was just saved finish closing.
  const check = (): void => void setTimeout(() => store.get(reloadLosesNothingAtom) && reload(), 500);
  store.sub(reloadLosesNothingAtom, check);
  check();
}
