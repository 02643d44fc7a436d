import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Input, type InputProps } from "../input";
import { Field, type FieldProps } from "./field";

interface Props<Value> extends Pick<InputProps, "inputMode" | "placeholder"> {
  read(typed: string): Value | undefined;
  show(value: Value): string;
  /** The form's value while the box is empty. */
  blank: "" | null;
  /** Lies at the end of the box: a unit, or a button that picks the value. */
  accessory?(value: unknown, setValue: (value: Value) => void): ReactNode;
}

/** A box whose text stands for a value. Text that cannot be read goes to the form as it is, where the schema refuses it. */
export function TypedField<Values extends FieldValues, Valid, Value>(
  props: FieldProps<Values, Valid> & Props<Value>,
): ReactNode {
  const { control, name, read, show, blank, accessory, inputMode, placeholder, ...frame } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typed, setTyped] = useState<{ text: string; value: unknown }>();
  const tidy = value === "" || value === null || value === undefined ? "" : show(value);

  function type(text: string): void {
    const meant = text.trim() ? (read(text) ?? text) : blank;
    setTyped({ text, value: meant });
    onChange(meant);
  }

  function leave(): void {
    if (typed && read(typed.text) !== undefined) setTyped(undefined);
    onBlur();
  }

  return (
    <Field {...frame} problem={error?.message}>
      <View style={styles.box}>
        <Input
          ref={ref}
          label={frame.label}
          value={typed && typed.value === value ? typed.text : tidy}
          onChangeText={type}
          onBlur={leave}
          inputMode={inputMode}
          placeholder={placeholder}
          error={Boolean(error)}
        />
        <View style={styles.accessory}>{accessory?.(value, onChange)}</View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  accessory: { position: "absolute", right: 0 },
});
