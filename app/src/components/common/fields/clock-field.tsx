import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { readClock } from "../../../utils/typed-values";
import { Button } from "../button";
import { Dialog } from "../dialog";
import { IconButton } from "../icon-button";
import { Row } from "../layout";
import type { FieldProps } from "./field";
import { TypedField } from "./typed-field";

function steps(count: number, size: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index * size).padStart(2, "0"));
}

/** Two taps on large buttons: the hour, then the minutes. */
function ClockPicker({ label, onChange }: { label: string; onChange(clock: string): void }): ReactNode {
  const { t } = useTranslation();
  const [choices, setChoices] = useState<string[]>();

  function pick(choice: string): void {
    const isHour = !choice.includes(":");
    setChoices(isHour ? steps(12, 5).map((minute) => `${choice}:${minute}`) : undefined);
    if (!isHour) onChange(choice);
  }

  return (
    <>
      <IconButton
        icon="clock-outline"
        color="primary"
        label={t("common.pick", { label })}
        onPress={() => setChoices(steps(24, 1))}
      />
      {choices && (
        <Dialog
          title={t(choices.length === 24 ? "common.pickHour" : "common.pickMinute", { label })}
          onClose={() => setChoices(undefined)}
        >
          <Row wrap>
            {choices.map((choice) => (
              <Button
                key={choice}
                look="secondary"
                label={choice}
                onPress={() => pick(choice)}
                grow
                style={styles.choice}
              />
            ))}
          </Row>
        </Dialog>
      )}
    </>
  );
}

/** Its value is a time of day such as "06:30", or "" while it is empty. */
export function ClockField<Values extends FieldValues, Valid>(field: FieldProps<Values, Valid>): ReactNode {
  return (
    <TypedField
      {...field}
      read={readClock}
      show={String}
      blank=""
      inputMode="decimal"
      placeholder="hh:mm"
      accessory={(_, setValue) => <ClockPicker label={field.label} onChange={setValue} />}
    />
  );
}

const styles = StyleSheet.create({ choice: { flexBasis: "22%", paddingHorizontal: 0 } });
