import { endsNextDay, type SpokenSlot } from "@waidkreis/contracts/rules/slots";
import type { ReactNode } from "react";
import { useWatch, type Control, type FieldPath } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { typedSlot } from "../../utils/reservations/slot-form";
import { ClockField } from "../common/fields/clock-field";
import { DayField } from "../common/fields/day-field";
import type { FieldProps } from "../common/fields/field";
import { Row } from "../common/layout";
import { Note } from "../common/status";

interface Props<Values extends SpokenSlot, Valid> {
  control: Control<Values, unknown, Valid>;
  /** Stands between the day and the hours. */
  children?: ReactNode;
}

export function SlotFields<Values extends SpokenSlot, Valid>({ control, children }: Props<Values, Valid>): ReactNode {
  const { t } = useTranslation();
  const { dayAndTime, timeZone } = useFormat();
  const values = useWatch({ control }) as SpokenSlot;
  const slot = typedSlot(values, timeZone);
  const field = (name: keyof SpokenSlot): FieldProps<Values, Valid> => ({
    control,
    name: name as FieldPath<Values>,
    label: t(`reservations.fields.${name}`),
  });
  return (
    <>
      <DayField {...field("day")} />
      {children}
      <Row wrap align="flex-start">
        <ClockField {...field("from")} grow />
        <ClockField {...field("until")} grow />
      </Row>
      {slot && endsNextDay(values) && (
        <Note icon="weather-night" text={t("reservations.endsNextDay", { when: dayAndTime(slot.end) })} />
      )}
    </>
  );
}
