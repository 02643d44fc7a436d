import { atom } from "jotai";
import { describeError } from "../i18n/describe";
import { store } from "./store";

interface Remark {
  text: string;
  failed?: boolean;
  action?: { label: string; onPress(): void };
  /** In epoch milliseconds. Each screen mounts its own snackbar, so a duration would restart on navigation. */
  expiresAt: number;
}

interface Question {
  title: string;
  message?: string;
  /** Names the action: "Löschen", never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** For a question that does not belong to the current screen. Others are cancelled when the route changes. */
  keepOnNavigation?: boolean;
}

const REMARK_MIN_MS = 4_000;
const IMPORTANT_REMARK_MIN_MS = 9_000;
const REMARK_MS_PER_CHARACTER = 100;

export const remarkAtom = atom<Remark | null>(null);
export const questionAtom = atom<(Question & { answer(yes: boolean): void }) | null>(null);

export function notify(text: string, extras: Pick<Remark, "failed" | "action"> = {}): void {
  const minDuration = extras.failed || extras.action ? IMPORTANT_REMARK_MIN_MS : REMARK_MIN_MS;
  const duration = Math.max(minDuration, text.length * REMARK_MS_PER_CHARACTER);
  store.set(remarkAtom, { text, ...extras, expiresAt: Date.now() + duration });
}

export function notifyFailure(error: unknown): void {
  notify(describeError(error), { failed: true });
}

/** Cancels an open question after its screen was left, as by the browser's back button. */
export function cancelScreenQuestion(): void {
  const question = store.get(questionAtom);
  if (question && !question.keepOnNavigation) question.answer(false);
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
