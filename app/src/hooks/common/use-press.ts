import { useRef, useState } from "react";
import { notifyFailure } from "../../atoms/feedback-atoms";

export type PressAction = () => unknown;

/** While an action's promise is open, further presses do nothing. Its failure is shown in the snackbar. */
export function usePress(action: PressAction | undefined): { press(): void; busy: boolean } {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function mark(value: boolean): void {
    running.current = value;
    setBusy(value);
  }

  function press(): void {
    if (running.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    mark(true);
    result.catch(notifyFailure).finally(() => mark(false));
  }

  return { press, busy };
}
