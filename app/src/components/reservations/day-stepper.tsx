import { shiftDay } from "@waidkreis/contracts/rules/time";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { AppText } from "../common/app-text";
import { DayPicker } from "../common/fields/day-field";
import { IconButton } from "../common/icon-button";
import { Row } from "../common/layout";

export function DayStepper({ day, onChange }: { day: string; onChange(day: string): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="none">
      <IconButton
        icon="chevron-left"
        label={t("reservations.previousDay")}
        onPress={() => onChange(shiftDay(day, -1))}
      />
      <AppText variant="strong" aria-live="polite" center grow>
        {format.day(day)}
      </AppText>
      <IconButton icon="chevron-right" label={t("reservations.nextDay")} onPress={() => onChange(shiftDay(day, 1))} />
      <DayPicker label={t("reservations.fields.day")} value={day} onChange={onChange} />
    </Row>
  );
}
