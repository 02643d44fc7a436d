import { GAME_SPECIES, groupOfSpecies } from "@waidkreis/contracts/rules/species";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "../../common/card";
import { ChoiceField } from "../../common/fields/choice-field";
import { NumberField } from "../../common/fields/number-field";
import { SwitchField } from "../../common/fields/switch-field";
import { TextField } from "../../common/fields/text-field";
import { Row } from "../../common/layout";
import type { Kind, KindFieldsProps } from "./kind";
import { ContactFields, SpeciesField, TextAndPhotos } from "./shared-fields";

const EATEN = GAME_SPECIES.filter((species) => groupOfSpecies(species) !== "predators");

function VenisonFields({ form, isNew }: KindFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const wholeCarcass = useWatch({ control, name: "wholeCarcass" });
  const portions = [
    { value: false, label: t("board.fields.cut") },
    { value: true, label: t("board.wholeCarcass") },
  ];
  return (
    <>
      <SpeciesField form={form} among={EATEN} />
      <ChoiceField control={control} name="wholeCarcass" label={t("board.fields.portion")} options={portions} />
      {!wholeCarcass && (
        <TextField control={control} name="cut" label={t("board.fields.cut")} hint={t("board.fields.cutHint")} />
      )}
      <Row wrap align="flex-start">
        <NumberField control={control} name="weightKg" label={t("board.fields.weight")} unit="kg" grow />
        <NumberField control={control} name="pricePerKg" label={t("board.fields.pricePerKg")} unit="€" optional grow />
      </Row>
      {isNew && (
        <Card>
          <SwitchField control={control} name="push" label={t("board.fields.push")} hint={t("board.fields.pushHint")} />
        </Card>
      )}
      <TextAndPhotos form={form} />
      <ContactFields form={form} />
    </>
  );
}

export const venison: Kind = {
  Fields: VenisonFields,
  facts: ({ title, cut, wholeCarcass, weightKg, pricePerKg }, t, format) => [
    // Without a title, the headline has the cut.
    { label: t("board.fields.portion"), value: title && (wholeCarcass ? t("board.wholeCarcass") : cut) },
    { label: t("board.fields.weight"), value: weightKg !== null && `${format.number(weightKg, 3)} kg` },
    {
      label: t("board.fields.price"),
      value: pricePerKg !== null && t("board.perKg", { price: format.euros(pricePerKg) }),
    },
  ],
};
