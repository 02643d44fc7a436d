import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { notify } from "../../atoms/feedback-atoms";
import { recoveredFormAtom } from "../../atoms/form-atoms";
import { store } from "../../atoms/store";
import type { ScreenName } from "../../navigation/screens";
import { takeFormBackup, type FormBackup } from "../../services/form-backup";
import { useNavigate } from "../routing/use-navigate";
import { useUser } from "../session/use-user";

/** Reopens the form that was waiting for the camera or a picker when Android destroyed the app. */
export function useFormRecovery(): void {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const user = useUser();

  const reopenForm = useEffectEvent(async () => {
    const backup = await takeFormBackup(user.id);
    if (!backup) return;
    store.set(recoveredFormAtom, backup);
    open(backup.screen as ScreenName, { ...backup.params, backupSavedAt: backup.savedAt } as never);
    notify(t("media.formRestored"));
  });

  useEffect(() => void reopenForm(), []);
}

/** The backup that `useFormRecovery` opened this screen for. Each backup is returned to one form only. */
export function useRecoveredForm(): FormBackup | undefined {
  const { backupSavedAt } = (useRoute().params ?? {}) as { backupSavedAt?: number };
  const [backup] = useState(() => {
    const candidate = store.get(recoveredFormAtom);
    return candidate?.savedAt === backupSavedAt ? candidate : undefined;
  });

  useEffect(() => {
    if (backup) store.set(recoveredFormAtom, undefined);
  }, [backup]);

  return backup;
}
