import { territoryAt } from "@waidkreis/contracts/rules/polygon";
import { ALL_SPECIES } from "@waidkreis/contracts/rules/species";
import type { Point } from "@waidkreis/contracts/schemas/common";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { POST_ICONS } from "../../../constants/board";
import { useTerritories } from "../../../hooks/map/use-territories";
import { ClockField } from "../../common/fields/clock-field";
import { DayField } from "../../common/fields/day-field";
import { NumberField } from "../../common/fields/number-field";
import { SwitchField } from "../../common/fields/switch-field";
import { Row } from "../../common/layout";
import { PlaceField } from "../../map/place-field";
import type { Kind, KindFieldsProps } from "./kind";
import { SpeciesField, TextAndPhotos } from "./shared-fields";

function SightingFields({ form }: KindFieldsProps): ReactNode {
  const { t } = useTranslation();
  const territories = useTerritories();
  const { control, setValue } = form;

  function prefillTerritory(place: Point | null): void {
    // Without the territories at hand it stays open, and the server decides.
    if (place && territories.length > 0) setValue("inTerritory", territoryAt(territories, place) !== undefined);
  }

  return (
    <>
      <SpeciesField form={form} among={ALL_SPECIES} />
      <NumberField control={control} name="count" label={t("board.fields.count")} whole />
      <Row wrap align="flex-start">
        <DayField control={control} name="day" label={t("board.fields.day")} grow />
        <ClockField control={control} name="clock" label={t("board.fields.clock")} grow />
      </Row>
      <PlaceField
        control={control}
        label={t("board.fields.place")}
        icon={POST_ICONS.sighting}
        onPicked={prefillTerritory}
      />
      <SwitchField control={control} name="inTerritory" label={t("board.inTerritory")} />
      <TextAndPhotos form={form} as="remark" />
    </>
  );
}

export const sighting: Kind = {
  Fields: SightingFields,
  facts: ({ sightedAt, inTerritory, title, count }, t, format) => [
    { label: t("board.fields.sightedAt"), value: sightedAt && format.dayAndTime(sightedAt) },
    { label: t("board.fields.place"), value: t(inTerritory ? "board.inTerritory" : "board.outsideTerritory") },
    // Without a title, the headline has the count.
    { label: t("board.fields.count"), value: title && count !== null && t("board.animals", { count }) },
  ],
};
