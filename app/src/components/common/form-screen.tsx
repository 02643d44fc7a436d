import { useEffect, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";
import type { AppForm } from "../../hooks/form/use-app-form";
import { DraftContext } from "../../hooks/form/use-form-backup";
import { InvalidFieldsContext, useScrollToError } from "../../hooks/form/use-scroll-to-error";
import { describeError } from "../../i18n/describe";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Column } from "./layout";
import { Screen, type ScreenProps } from "./screen";
import { Note } from "./status";

interface SubmitProps<Values extends FieldValues, Valid> {
  form: AppForm<Values, Valid>;
  submitLabel?: string;
  submitDisabled?: boolean;
  /** Words a failure better than its code's translation can. */
  wordFailure?(failure: unknown): string | undefined;
}

/** The button of a form, under whatever kept it from being saved. */
export function FormSubmit<Values extends FieldValues, Valid>({
  form,
  submitLabel,
  submitDisabled,
  wordFailure,
}: SubmitProps<Values, Valid>): ReactNode {
  const { t } = useTranslation();
  const { isSubmitting, errors, submitCount } = useFormState({ control: form.control });
  const failureMessage = form.failure ? (wordFailure?.(form.failure) ?? describeError(form.failure)) : undefined;
  const announcement = Object.keys(errors).length > 0 ? t("common.checkFields") : failureMessage;

  // VoiceOver and TalkBack do not announce role="alert". `submitCount` repeats the announcement for each attempt.
  useEffect(() => {
    if (announcement) AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement, submitCount]);

  return (
    <>
      {failureMessage ? <Note tone="danger" text={failureMessage} /> : null}
      <Button
        label={submitLabel ?? t("common.save")}
        disabled={submitDisabled}
        busy={isSubmitting}
        onPress={() => form.submit()}
      />
    </>
  );
}

/** A screen whose button stays in sight, above the keyboard too. `footer` adds to what is below it. */
export function FormScreen<Values extends FieldValues, Valid>({
  title,
  actions,
  width,
  fill,
  footer,
  children,
  ...submit
}: SubmitProps<Values, Valid> & ScreenProps): ReactNode {
  const { t } = useTranslation();
  const { errors, submitCount } = useFormState({ control: submit.form.control });
  const { invalidFields, scrollRef, contentRef } = useScrollToError(submitCount);
  const buttons = (
    <>
      {Object.keys(errors).length > 0 && (
        <AppText variant="smallStrong" color="danger" center>
          {t("common.checkFields")}
        </AppText>
      )}
      <FormSubmit {...submit} />
      {footer}
    </>
  );
  return (
    <Screen title={title} actions={actions} width={width} fill={fill} footer={buttons} scrollRef={scrollRef}>
      <InvalidFieldsContext value={invalidFields}>
        <DraftContext value={submit.form.draft}>
          {fill ? (
            children
          ) : (
            <Column ref={contentRef} collapsable={false}>
              {children}
            </Column>
          )}
        </DraftContext>
      </InvalidFieldsContext>
    </Screen>
  );
}
