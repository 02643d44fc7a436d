import { atom } from "jotai";
import { describeError } from "../i18n/describe";
import { store } from "./store";

interface Remark {
  text: string;
  failed?: boolean;
  action?: { label: string; onPress(): void };
}

interface Question {
  title: string;
  message?: string;
  /** Names the action: "Löschen", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const remarkAtom = atom<Remark | null>(null);
export const questionAtom = atom<(Question & { answer(yes: boolean): void }) | null>(null);

export function notify(text: string, extras?: Omit<Remark, "text">): void {
  store.set(remarkAtom, { text, ...extras });
}

export function notifyFailure(error: unknown): void {
  notify(describeError(error), { failed: true });
}

export function confirm(question: Question): Promise<boolean> {
  store.get(questionAtom)?.answer(false);
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      store.set(questionAtom, null);
      resolve(yes);
    }
    store.set(questionAtom, { ...question, answer });
  });
}
