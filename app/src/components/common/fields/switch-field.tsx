import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Toggle } from "../toggle";
import type { FieldProps } from "./field";

export function SwitchField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Valid>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <Toggle label={label} hint={hint} value={Boolean(value)} onChange={(next) => void onChange(next)} />;
}
