import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { GAME_SPECIES, sexOfClass, UNKNOWN_CLASS } from "@waidkreis/contracts/rules/species";
import {
  harvestCategory,
  harvestSex,
  type HarvestCategory,
  type HarvestReport,
} from "@waidkreis/contracts/schemas/harvest";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRecord } from "../../../hooks/data/use-read";
import { useReportForm } from "../../../hooks/harvest/use-report-form";
import { useTerritories } from "../../../hooks/map/use-territories";
import { freshShot, isPlannedByAge, startingClass } from "../../../utils/harvest-form";
import { AppText } from "../../common/app-text";
import { Button } from "../../common/button";
import { ChoiceField } from "../../common/fields/choice-field";
import { NumberField } from "../../common/fields/number-field";
import { SwitchField } from "../../common/fields/switch-field";
import { FormScreen } from "../../common/form-screen";
import { RecordEditor } from "../../common/record-editor";
import { CarcassAdvice } from "../carcass-advice";
import { LightCard } from "../traffic-light";
import { AgeClassField } from "./age-class-field";
import { CircumstanceFields } from "./circumstance-fields";
import { SpeciesField } from "./species-field";

/** What a new report opens with. */
interface Wish {
  species?: string;
  ageClass?: string;
}

export function ReportFormScreen({ id, ...wish }: Wish & { id?: string }): ReactNode {
  const read = useRecord(harvestRoutes, id);
  return (
    <RecordEditor id={id} read={read}>
      {(stored) => <ReportEditor stored={stored} wish={wish} />}
    </RecordEditor>
  );
}

function ReportEditor({ stored, wish }: { stored: HarvestReport | undefined; wish: Wish }): ReactNode {
  const { t } = useTranslation();
  const territories = useTerritories();
  const [start] = useState(() => {
    const species = GAME_SPECIES.find((known) => known === wish.species) ?? "roeDeer";
    const soleTerritory = territories.length === 1 ? territories[0] : undefined;
    return stored ?? freshShot({ species, ageClass: startingClass(species, wish.ageClass) }, soleTerritory?.id);
  });
  const report = useReportForm(start, stored);
  const { form, values, lights, blocked } = report;
  const { control } = form;

  function dropUnknownClass(category: HarvestCategory): void {
    if (category === "shot" && values.ageClass === UNKNOWN_CLASS)
      form.setValue("ageClass", startingClass(values.species));
  }

  return (
    <FormScreen
      title={t(stored ? "harvest.form.correctTitle" : "harvest.report")}
      form={form}
      submitLabel={stored ? undefined : t("harvest.form.submit")}
      submitDisabled={blocked}
      footer={
        <>
          {blocked && (
            <AppText variant="smallStrong" color="danger" center>
              {t("harvest.form.blocked")}
            </AppText>
          )}
          {report.mayPassOn && <Button look="secondary" label={t("harvest.passOn.action")} onPress={report.passOn} />}
        </>
      }
    >
      <ChoiceField
        control={control}
        name="category"
        label={t("harvest.fields.category")}
        options={harvestCategory.options.map((value) => ({ value, label: t(`harvest.categories.${value}`) }))}
        onChosen={dropUnknownClass}
      />
      <SpeciesField {...report} />
      {isPlannedByAge(values.species) && <AgeClassField {...report} />}
      <CarcassAdvice species={values.species} category={values.category} />
      {values.ageClass !== "" && values.ageClass !== UNKNOWN_CLASS && (
        <LightCard lights={lights} game={values}>
          {blocked && <AppText>{t(stored ? "harvest.form.raiseFirst" : "harvest.passOn.explanation")}</AppText>}
          {values.category !== "shot" && <AppText variant="small">{t("harvest.form.countedApart")}</AppText>}
        </LightCard>
      )}
      {values.category === "fallen" && (
        <SwitchField control={control} name="roadKill" label={t("harvest.fields.roadKill")} />
      )}
      {values.ageClass !== "" && !sexOfClass(values.species, values.ageClass) && (
        <ChoiceField
          control={control}
          name="sex"
          label={t("harvest.fields.sex")}
          options={harvestSex.options.map((value) => ({ value, label: t(`harvest.sexes.${value}`) }))}
        />
      )}
      <NumberField whole control={control} name="count" label={t("harvest.fields.count")} unit={t("harvest.heads")} />
      <CircumstanceFields form={form} territories={territories} stored={stored} />
    </FormScreen>
  );
}
