import type { Point } from "@waidkreis/contracts/schemas/common";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { MapBaseChoice } from "../../hooks/map/use-map-base";
import { readCoordinates, writeCoordinates } from "../../utils/map/coordinates";
import { Button } from "../common/button";
import { Chips } from "../common/chips";
import { Dialog } from "../common/dialog";
import { Field } from "../common/fields/field";
import { Input } from "../common/input";

const BASES = ["sketch", "standard", "satellite"] as const;

interface Props {
  choice: MapBaseChoice;
  centre: Point;
  onGoTo(point: Point): void;
  onClose(): void;
}

/** Picks the base, where there is a choice, and goes to typed coordinates. */
export function MapViewDialog({ choice, centre, onGoTo, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [problem, setProblem] = useState<string>();
  const label = t("map.coordinates.label");

  function go(): void {
    const point = readCoordinates(typed);
    if (!point) return setProblem("coordinates");
    onClose();
    onGoTo(point);
  }

  return (
    <Dialog
      title={t(choice.googleOffered ? "map.view" : "map.coordinates.title")}
      onClose={onClose}
      buttons={<Button grow label={t("map.coordinates.go")} onPress={go} />}
    >
      {choice.googleOffered && (
        <Field label={t("map.bases.label")} hint={t("map.bases.hint")}>
          <Chips
            label={t("map.bases.label")}
            options={BASES.map((value) => ({ value, label: t(`map.bases.${value}`) }))}
            value={choice.base}
            onChange={(base) => {
              onClose();
              return choice.choose(base);
            }}
          />
        </Field>
      )}
      <Field label={label} hint={t("map.coordinates.hint", { centre: writeCoordinates(centre) })} problem={problem}>
        <Input
          label={label}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={go}
          autoCorrect={false}
          autoFocus={!choice.googleOffered}
          error={Boolean(problem)}
        />
      </Field>
    </Dialog>
  );
}
