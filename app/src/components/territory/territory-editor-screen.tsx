import { territoryRoutes } from "@waidkreis/contracts/routes/territories";
import type { Shape } from "@waidkreis/contracts/rules/polygon";
import { newTerritory, type Territory } from "@waidkreis/contracts/schemas/territories";
import { useMemo, useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { saveRecord } from "../../hooks/data/record-writes";
import { useRecord } from "../../hooks/data/use-read";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useBoundaryEditor } from "../../hooks/map/use-boundary-editor";
import { useTerritories } from "../../hooks/map/use-territories";
import { useNavigate } from "../../hooks/routing/use-navigate";
import type { MapArea } from "../../utils/map/scene";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { RecordEditor } from "../common/record-editor";
import { columnStyle } from "../common/screen";
import { MapCanvas } from "../map/map-canvas";
import { BoundaryPanel } from "./boundary-panel";

function TerritoryForm({ territory }: { territory?: Territory }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const territories = useTerritories();
  const { id, name = "", polygon = [], holes = [] } = territory ?? {};

  const form = useAppForm({
    schema: newTerritory,
    defaultValues: { name, polygon, holes },
    async onSubmit(body, draft) {
      await saveRecord(territoryRoutes, territory, body, { label: body.name, draft, together: ["polygon", "holes"] });
      back();
    },
  });
  const { isSubmitted } = useFormState({ control: form.control });

  // The form copies its values on every change, and the map must be able to tell an unchanged shape by identity.
  const [first] = useState<Shape>(() => ({ polygon: form.getValues("polygon"), holes: form.getValues("holes") ?? [] }));
  const [shape, setShape] = useState(first);

  function reshape(next: Shape): void {
    setShape(next);
    form.setValue("holes", next.holes, { shouldDirty: true });
    form.setValue("polygon", next.polygon, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  const editor = useBoundaryEditor(shape, reshape, !id);
  const { preview } = editor;
  const areas = useMemo(
    (): MapArea[] => [
      ...territories.filter((other) => other.id !== id).map((other) => ({ ...other, color: "outline" as const })),
      { ...preview, id: "draft", color: "attention" },
    ],
    [territories, id, preview],
  );
  const frame = useMemo(
    () => (first.polygon.length > 0 ? first.polygon : territories.flatMap((other) => other.polygon)),
    [first, territories],
  );
  const hintForNew = frame.length + shape.polygon.length === 0 ? "firstHint" : "drawHint";

  return (
    <FormScreen fill title={t(id ? "map.editor.edit" : "map.territories.draw")} form={form}>
      <View style={[columnStyle(), styles.name]}>
        <TextField control={form.control} name="name" label={t("map.editor.name")} />
      </View>
      <MapCanvas
        {...editor.mapProps}
        areas={areas}
        frame={frame}
        bottom={
          <BoundaryPanel
            editor={editor}
            hint={t(`map.editor.${id ? "editHint" : hintForNew}`)}
            triedToSave={isSubmitted}
          />
        }
      />
    </FormScreen>
  );
}

export function TerritoryEditorScreen({ id }: { id?: string }): ReactNode {
  return (
    <RecordEditor id={id} read={useRecord(territoryRoutes, id)}>
      {(territory) => <TerritoryForm territory={territory} />}
    </RecordEditor>
  );
}

const styles = StyleSheet.create({ name: { paddingVertical: SPACE.sm } });
