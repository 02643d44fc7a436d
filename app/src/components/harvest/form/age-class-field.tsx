import { lineFor } from "@waidkreis/contracts/rules/harvest-totals";
import { classesOf, sexOfClass, UNKNOWN_CLASS } from "@waidkreis/contracts/rules/species";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACE } from "../../../constants/theme";
import { useColors } from "../../../hooks/common/use-colors";
import { useHarvestWords } from "../../../hooks/harvest/use-harvest-words";
import type { ReportForm } from "../../../hooks/harvest/use-report-form";
import { AppText } from "../../common/app-text";
import { Field } from "../../common/fields/field";
import { Row } from "../../common/layout";
import { Touchable } from "../../common/touchable";
import { LightTag } from "../traffic-light";

const TILE_WIDTH = 140;

/** For a shot of a species with targets, each class shows what is free before it is chosen. */
export function AgeClassField({ form, values, lights }: ReportForm): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const words = useHarvestWords();
  const { field, fieldState } = useController({ control: form.control, name: "ageClass" });
  const { species, category } = values;
  const classes = category === "shot" ? classesOf(species) : [...classesOf(species), UNKNOWN_CLASS];
  const lines = classes.map((ageClass) => lineFor(lights.data ?? [], { species, ageClass }));
  const showsLights = category === "shot" && lines.some(({ target }) => target !== null);
  const label = t("harvest.fields.ageClass");

  function choose(ageClass: string): void {
    // The sex of a buck that turns out to be a kid was never stated.
    if (sexOfClass(species, values.ageClass)) form.setValue("sex", "unknown");
    field.onChange(ageClass);
  }

  return (
    <Field label={label} problem={fieldState.error?.message}>
      <Row wrap align="stretch" role="radiogroup" aria-label={label}>
        {lines.map((line) => {
          const chosen = line.ageClass === values.ageClass;
          return (
            <Touchable
              key={line.ageClass}
              role="radio"
              aria-checked={chosen}
              onPress={() => choose(line.ageClass)}
              style={[
                styles.tile,
                {
                  flexBasis: TILE_WIDTH * fontScale,
                  backgroundColor: colors[chosen ? "primary" : "card"],
                  borderColor: colors[chosen ? "primary" : "outline"],
                },
              ]}
            >
              <AppText variant="strong" color={chosen ? "onPrimary" : "ink"} center>
                {words.ageClass(line)}
              </AppText>
              {showsLights && (
                <View>
                  <LightTag line={line} />
                </View>
              )}
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    alignItems: "center",
    gap: 2,
    padding: SPACE.xs,
    borderWidth: 1,
  },
});
