import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Chips, type Option } from "../chips";
import { Select } from "../select";
import { Field, type FieldProps } from "./field";

interface Props<Value> {
  options: Option<Value>[];
  /** A list that opens, in place of chips. */
  select?: boolean;
  /** Runs after the user chose, to fill in what follows from it. */
  onChosen?(value: Value): void;
}

export function ChoiceField<Values extends FieldValues, Valid, Value>({
  control,
  name,
  options,
  select,
  onChosen,
  ...frame
}: FieldProps<Values, Valid> & Props<Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const Control = select ? Select<Value> : Chips<Value>;

  function choose(value: Value): void {
    field.onChange(value);
    onChosen?.(value);
  }

  return (
    <Field {...frame} problem={fieldState.error?.message}>
      <Control label={frame.label} options={options} value={field.value} onChange={choose} />
    </Field>
  );
}
