import { createContext, use } from "react";
import { Platform } from "react-native";
import { deleteFormBackup, saveFormBackup } from "../../services/form-backup";
import { useUser } from "../session/use-user";
import type { Draft } from "./use-draft";

export const DraftContext = createContext<Draft | null>(null);

interface FieldBackup {
  /** True if the form was restored after this field had opened the camera or a picker. */
  wasInterrupted: boolean;
  runWithBackup<Result>(openPicker: () => Promise<Result>): Promise<Result>;
}

/** Android's camera and pickers are separate activities, and the system may destroy the app while one is open. */
export function useFormBackup(fieldName: string, fieldValue: unknown): FieldBackup {
  const draft = use(DraftContext);
  const user = useUser();

  async function runWithBackup<Result>(openPicker: () => Promise<Result>): Promise<Result> {
    // An edited outbox item is sent at the next start, so restoring its form would create a duplicate.
    if (Platform.OS !== "android" || !draft || draft.itemId) return openPicker();

    const { screen, params, values } = draft.editor();
    const backup = { screen, params, fieldName, values: { ...(values as object), [fieldName]: fieldValue } };
    // A full disk must not keep the picker from opening.
    await Promise.allSettled([saveFormBackup(user.id, backup)]);
    try {
      return await openPicker();
    } finally {
      // The JavaScript runtime can outlive the activity and its form.
      if (draft.isFormMounted()) await deleteFormBackup(user.id);
    }
  }

  return { wasInterrupted: draft?.backup?.fieldName === fieldName, runWithBackup };
}
