import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../../hooks/common/use-format";
import { readDay } from "../../../utils/typed-values";
import { Dialog } from "../dialog";
import { IconButton } from "../icon-button";
import { MonthGrid } from "../month-grid";
import type { FieldProps } from "./field";
import { TypedField } from "./typed-field";

interface PickerProps {
  label: string;
  value: string | undefined;
  onChange(day: string): void;
}

/** A calendar button that opens a month to pick from. */
export function DayPicker({ label, value, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState<string>();

  function pick(day: string): void {
    setMonth(undefined);
    onChange(day);
  }

  return (
    <>
      <IconButton
        icon="calendar-month-outline"
        color="primary"
        label={t("common.pick", { label })}
        onPress={() => setMonth((value ?? format.today()).slice(0, 7))}
      />
      {month && (
        <Dialog title={label} onClose={() => setMonth(undefined)}>
          <MonthGrid month={month} onMonth={setMonth} selected={value} onSelect={pick} />
        </Dialog>
      )}
    </>
  );
}

/** Its value is a day such as "2027-04-01", or "" while it is empty. */
export function DayField<Values extends FieldValues, Valid>({ grow, ...field }: FieldProps<Values, Valid>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={grow && styles.grow}>
      <TypedField
        {...field}
        read={readDay}
        show={(day) => (readDay(day) === day ? format.date(day) : day)}
        blank=""
        inputMode="decimal"
        placeholder={t("common.dayPattern")}
        accessory={(value, setValue) => (
          <DayPicker label={field.label} value={readDay(String(value))} onChange={setValue} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1, flexShrink: 1, flexBasis: 164 } });
