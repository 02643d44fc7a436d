import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { confirm } from "../../atoms/feedback-atoms";
import { unsavedFormsAtom } from "../../atoms/form-atoms";

/** Asks before unsaved input is left behind. Navigation inside the returned wrapper, as after a save, is let through. */
export function useLeaveGuard(unsaved: boolean): (saving: () => unknown) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const countUnsaved = useSetAtom(unsavedFormsAtom);
  const isSaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t("common.leave.title"),
      message: t("common.leave.message"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.leave.stay"),
      destructive: true,
    };
    if (isSaving.current || (await confirm(question))) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved) return;
    const listening = new AbortController();
    if (Platform.OS === "web")
      window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal: listening.signal });
    countUnsaved((count) => count + 1);
    return () => {
      listening.abort();
      countUnsaved((count) => count - 1);
    };
  }, [unsaved, countUnsaved]);

  return async (saving) => {
    isSaving.current = true;
    try {
      await saving();
    } finally {
      isSaving.current = false;
    }
  };
}
