import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { problemKey } from "@waidkreis/contracts/schemas/problems";
import { useLayoutEffect, useRef, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type Path, type UseFormReturn } from "react-hook-form";
import type * as z from "zod";
import { ApiError } from "../../api/api-error";
import { notifyFailure } from "../../atoms/feedback-atoms";
import { useDraft, useEditedItem, type Draft } from "./use-draft";
import { useLeaveGuard } from "./use-leave-guard";

interface FormOptions<Values extends FieldValues, Valid> {
  schema: z.ZodType<Valid, Values>;
  /** Plain JSON, since the outbox stores a form's values. */
  defaultValues: DefaultValues<NoInfer<Values>>;
  /** Saves and then leaves the screen. What it throws is shown in the form. */
  onSubmit(values: Valid, draft: Draft): unknown;
  /** Off for a form whose few words are no loss. */
  asksBeforeLeaving?: boolean;
}

export interface AppForm<Values extends FieldValues, Valid = Values> extends UseFormReturn<Values, unknown, Valid> {
  draft: Draft;
  /** What the last submit threw, unless it is shown beside a field. */
  failure: unknown;
  /** Validates and saves. A second call while the first runs does nothing. `instead` serves a second button. */
  submit(instead?: FormOptions<Values, Valid>["onSubmit"]): Promise<void>;
}

export function useAppForm<Values extends FieldValues, Valid>(
  options: FormOptions<Values, Valid>,
): AppForm<Values, Valid> {
  const { schema, defaultValues, onSubmit, asksBeforeLeaving = true } = options;
  const navigation = useNavigation();
  const edited = useEditedItem();
  const form = useForm<Values, unknown, Valid>({
    resolver: zodResolver(schema, { error: problemKey }),
    defaultValues: { ...defaultValues, ...(edited?.editor?.values as object | undefined) } as DefaultValues<Values>,
  });
  const draft = useDraft(form.getValues, form.formState.isDirty);
  const whileSaving = useLeaveGuard(asksBeforeLeaving && form.formState.isDirty);
  const [failure, setFailure] = useState<unknown>(() => edited?.refusal && new ApiError(edited.refusal));
  const submitting = useRef(false);

  // The default values are kept, so that the restored input counts as unsaved.
  const { reset } = form;
  useLayoutEffect(() => {
    if (draft.backup) reset(draft.backup.values as Values, { keepDefaultValues: true });
  }, [draft.backup, reset]);

  function showError(error: unknown): void {
    // The user may have left while the request was running.
    if (!navigation.isFocused()) notifyFailure(error);
    const problems = Object.entries((error instanceof ApiError && error.fields) || {}).filter(
      ([field]) => field in form.getValues(),
    );
    for (const [field, message] of problems) form.setError(field as Path<Values>, { message }, { shouldFocus: true });
    if (problems.length === 0) setFailure(error);
  }

  async function submit(save = onSubmit): Promise<void> {
    if (submitting.current) return;
    submitting.current = true;
    setFailure(undefined);
    await form
      .handleSubmit((values) => whileSaving(() => save(values, draft)).catch(showError))()
      .finally(() => (submitting.current = false));
  }

  return { ...form, draft, failure, submit };
}
