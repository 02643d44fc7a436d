import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SPACE } from "../../../constants/theme";
import { readNumber } from "../../../utils/typed-values";
import { AppText } from "../app-text";
import type { FieldProps } from "./field";
import { TypedField } from "./typed-field";

/** Its value is a number, or null while it is empty. */
export function NumberField<Values extends FieldValues, Valid>({
  unit,
  whole,
  ...field
}: FieldProps<Values, Valid> & { unit?: string; whole?: boolean }): ReactNode {
  const { i18n } = useTranslation();
  return (
    <TypedField
      {...field}
      read={readNumber}
      show={(value) => String(value).replace(".", i18n.language === "de" ? "," : ".")}
      blank={null}
      inputMode={whole ? "numeric" : "decimal"}
      accessory={() => (
        <AppText color="muted" style={{ paddingRight: SPACE.md }}>
          {unit}
        </AppText>
      )}
    />
  );
}
