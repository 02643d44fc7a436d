import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { cancelScreenQuestion, questionAtom } from "../../atoms/feedback-atoms";
import { useOnRouteChange } from "../../hooks/routing/use-on-route-change";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Dialog } from "./dialog";

/** Shows what `confirm` asks. */
export function QuestionDialog(): ReactNode {
  const { t } = useTranslation();
  const question = useAtomValue(questionAtom);
  useOnRouteChange(cancelScreenQuestion);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), destructive, answer } = question;
  const buttons = (
    <>
      <Button grow look="quiet" label={cancelLabel} onPress={() => answer(false)} />
      <Button grow look={destructive ? "danger" : "primary"} label={confirmLabel} onPress={() => answer(true)} />
    </>
  );
  return (
    <Dialog title={title} onClose={() => answer(false)} buttons={buttons}>
      {message ? <AppText>{message}</AppText> : null}
    </Dialog>
  );
}
