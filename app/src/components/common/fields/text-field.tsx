import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Input, type InputProps } from "../input";
import { Field, type FieldProps } from "./field";

const KINDS = {
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel" },
} satisfies Record<string, Partial<InputProps>>;

type Props<Values extends FieldValues, Valid> = FieldProps<Values, Valid> & InputProps & { kind?: keyof typeof KINDS };

export function TextField<Values extends FieldValues, Valid>({
  control,
  name,
  hint,
  optional,
  grow,
  kind,
  ...input
}: Props<Values, Valid>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field label={input.label} hint={hint} optional={optional} grow={grow} problem={error?.message}>
      <Input
        {...(kind && KINDS[kind])}
        {...input}
        ref={ref}
        value={value ?? ""}
        onChangeText={onChange}
        onBlur={onBlur}
        error={Boolean(error)}
      />
    </Field>
  );
}
