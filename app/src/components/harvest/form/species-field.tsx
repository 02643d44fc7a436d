import { sumTotals } from "@waidkreis/contracts/rules/harvest-totals";
import { GAME_SPECIES, type Species } from "@waidkreis/contracts/rules/species";
import type { HarvestLine } from "@waidkreis/contracts/schemas/harvest";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ReportForm } from "../../../hooks/harvest/use-report-form";
import { useSpeciesOptions } from "../../../hooks/harvest/use-species-options";
import { startingClass } from "../../../utils/harvest-form";
import { Button } from "../../common/button";
import { Chip } from "../../common/chips";
import { Field } from "../../common/fields/field";
import { Row } from "../../common/layout";
import { OptionsDialog } from "../../common/select";

const HUNTED_EVERYWHERE: Species[] = ["roeDeer", "wildBoar", "fox"];
const AT_HAND = 4;

function usualSpecies(lines: HarvestLine[]): Species[] {
  const shots = (species: Species): number => sumTotals(lines.filter((line) => line.species === species)).shot;
  const mostShot = [...lines].sort((one, other) => shots(other.species) - shots(one.species));
  const plannedFirst = [...mostShot.filter(({ target }) => target), ...mostShot].map(({ species }) => species);
  return [...new Set([...HUNTED_EVERYWHERE, ...plannedFirst])].slice(0, AT_HAND);
}

/** The group's usual species take one tap, and any other two. */
export function SpeciesField({ form, values, lights }: ReportForm): ReactNode {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const options = useSpeciesOptions(GAME_SPECIES);
  const atHand = [...usualSpecies(lights.data ?? []), values.species];
  const label = t("harvest.fields.species");

  function choose(species: Species): void {
    if (species === values.species) return;
    form.setValue("species", species, { shouldDirty: true });
    form.setValue("ageClass", startingClass(species));
    form.setValue("sex", "unknown");
    form.clearErrors("ageClass");
  }

  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {options
          .filter(({ value }) => atHand.includes(value))
          .map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              selected={option.value === values.species}
              onPress={() => choose(option.value)}
            />
          ))}
        <Button grow look="secondary" label={t("harvest.form.otherSpecies")} onPress={() => setChoosing(true)} />
      </Row>
      {choosing && (
        <OptionsDialog
          label={label}
          options={options}
          value={values.species}
          onChange={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}
