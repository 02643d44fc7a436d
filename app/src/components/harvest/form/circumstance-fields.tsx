import { territoryAt } from "@waidkreis/contracts/rules/polygon";
import type { Point } from "@waidkreis/contracts/schemas/common";
import type { HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import type { Territory } from "@waidkreis/contracts/schemas/territories";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ReportForm } from "../../../hooks/harvest/use-report-form";
import { ChoiceField } from "../../common/fields/choice-field";
import { ClockField } from "../../common/fields/clock-field";
import { DayField } from "../../common/fields/day-field";
import { NumberField } from "../../common/fields/number-field";
import { TextField } from "../../common/fields/text-field";
import { Row } from "../../common/layout";
import { PlaceField } from "../../map/place-field";

interface Props extends Pick<ReportForm, "form"> {
  territories: Territory[];
  stored: HarvestReport | undefined;
}

/** When, where, by whom and how heavy. All of it is prefilled or optional. */
export function CircumstanceFields({ form, territories, stored }: Props): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const names = new Map<string | null, string>([[null, t("harvest.noTerritory")]]);
  for (const { id, name } of territories) names.set(id, name);
  // It may have been deleted since.
  if (stored?.territoryName) names.set(stored.territoryId, stored.territoryName);

  function fillInTerritory(place: Point | null): void {
    if (place) form.setValue("territoryId", territoryAt(territories, place)?.id ?? null);
  }

  return (
    <>
      <Row wrap align="flex-start">
        <DayField grow control={control} name="day" label={t("harvest.form.day")} />
        <ClockField grow control={control} name="clock" label={t("harvest.form.clock")} />
      </Row>
      <PlaceField optional control={control} label={t("harvest.form.place")} onPicked={fillInTerritory} />
      {(names.size > 1 || form.getValues("territoryId")) && (
        <ChoiceField
          select
          control={control}
          name="territoryId"
          label={t("harvest.fields.territoryId")}
          options={[...names].map(([value, label]) => ({ value, label }))}
        />
      )}
      <NumberField optional control={control} name="weightKg" label={t("harvest.fields.weightKg")} unit="kg" />
      <TextField
        optional
        control={control}
        name="tagNumber"
        label={t("harvest.fields.tagNumber")}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        optional
        control={control}
        name="shooterName"
        label={t("harvest.fields.shooterName")}
        hint={t("harvest.form.shooterHint")}
        autoCapitalize="words"
      />
      <TextField optional multiline control={control} name="remark" label={t("harvest.fields.remark")} />
    </>
  );
}
