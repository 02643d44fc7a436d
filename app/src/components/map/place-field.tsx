import { point, type Point } from "@waidkreis/contracts/schemas/common";
import { useRef, useState, type ReactNode } from "react";
import { useController, type FieldPath, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { locate } from "../../hooks/map/use-own-position";
import type { PlaceLook } from "../../hooks/map/use-place-scene";
import { Button } from "../common/button";
import { Field, type FieldProps } from "../common/fields/field";
import { IconButton } from "../common/icon-button";
import { Column, Row } from "../common/layout";
import { PlaceDialog } from "./place-dialog";
import { PlaceMap } from "./place-map";

interface Props<Values extends FieldValues, Valid> extends Omit<FieldProps<Values, Valid>, "name">, PlaceLook {
  /** Runs after the user set or removed the place, to fill in what follows from it. */
  onPicked?(place: Point | null): void;
}

/** Sets the form's `lat` and `lng`, which are null while there is no place, by own position or by a tap on the map. */
export function PlaceField<Values extends FieldValues, Valid>({
  control,
  onPicked,
  icon,
  radiusMetres,
  ...frame
}: Props<Values, Valid>): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const changeCount = useRef(0);
  const lat = useController({ control, name: "lat" as FieldPath<Values> });
  const lng = useController({ control, name: "lng" as FieldPath<Values> });
  const place = point.safeParse({ lat: lat.field.value, lng: lng.field.value }).data;
  const problem = (lat.fieldState.error ?? lng.fieldState.error)?.message;
  const look = { icon, radiusMetres };

  function set(picked: Point | null): void {
    changeCount.current += 1;
    lat.field.onChange(picked?.lat ?? null);
    lng.field.onChange(picked?.lng ?? null);
    onPicked?.(picked);
  }

  /** A slow fix does not overwrite a place that the user has picked meanwhile. */
  async function setOwnPosition(): Promise<void> {
    const expectedCount = changeCount.current;
    const position = await locate();
    if (changeCount.current === expectedCount) set(position);
  }

  return (
    <Field {...frame} problem={problem === "required" ? "placeMissing" : problem}>
      <Column gap="sm" role="group" aria-label={frame.label}>
        {place && (
          <PlaceMap
            place={place}
            {...look}
            onPress={() => setPicking(true)}
            action={
              frame.optional && <IconButton icon="close" label={t("map.place.remove")} onPress={() => set(null)} />
            }
          />
        )}
        <Row wrap>
          <Button grow look="secondary" icon="crosshairs-gps" label={t("map.position.own")} onPress={setOwnPosition} />
          <Button
            grow
            look="secondary"
            icon="map-marker-outline"
            label={t("map.place.onMap")}
            onPress={() => setPicking(true)}
          />
        </Row>
      </Column>
      {picking && (
        <PlaceDialog title={frame.label} place={place} {...look} onPick={set} onClose={() => setPicking(false)} />
      )}
    </Field>
  );
}
