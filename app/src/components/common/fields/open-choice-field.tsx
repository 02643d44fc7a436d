import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { Chips, type Option } from "../chips";
import { Input } from "../input";
import { Column } from "../layout";
import { Field, type FieldProps } from "./field";

interface Props {
  options: Option<string>[];
  /** The last chip, and the text box that it opens. */
  otherLabel: string;
  otherPrompt: string;
  onChosen?(value: string): void;
}

const OTHER = "";

/** Its value is one of the options, or any text that the user types. */
export function OpenChoiceField<Values extends FieldValues, Valid>(
  props: FieldProps<Values, Valid> & Props,
): ReactNode {
  const { control, name, options, otherLabel, otherPrompt, onChosen, ...frame } = props;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [typing, setTyping] = useState(Boolean(value) && !options.some((option) => option.value === value));

  function choose(chosen: string): void {
    if (typing && chosen === OTHER) return;
    setTyping(chosen === OTHER);
    onChange(chosen);
    onChosen?.(chosen);
  }

  return (
    <Field {...frame} problem={error?.message}>
      <Column gap="sm">
        <Chips
          label={frame.label}
          options={[...options, { value: OTHER, label: otherLabel }]}
          value={typing ? OTHER : value || undefined}
          onChange={choose}
        />
        {typing && (
          <Input label={otherPrompt} placeholder={otherPrompt} value={value} onChangeText={onChange} error={!!error} />
        )}
      </Column>
    </Field>
  );
}
