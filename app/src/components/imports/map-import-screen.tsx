import { importRoutes } from "@waidkreis/contracts/routes/imports";
import { facilityType, type FacilityType } from "@waidkreis/contracts/schemas/facilities";
import type { MapPreview } from "@waidkreis/contracts/schemas/imports";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { notify } from "../../atoms/feedback-atoms";
import { useFormat } from "../../hooks/common/use-format";
import { send } from "../../hooks/data/write";
import { useTicks } from "../../hooks/imports/use-ticks";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { writeHectares } from "../../utils/map/coordinates";
import { Field } from "../common/fields/field";
import { Select } from "../common/select";
import { ImportFlow, type ReadFile } from "./import-flow";
import { ImportReview } from "./import-review";
import { SelectionMap } from "./selection-map";

export function MapImportScreen(): ReactNode {
  return <ImportFlow kind="map" route={importRoutes.previewMap} Review={MapReview} />;
}

function MapReview(file: ReadFile<MapPreview>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { back } = useNavigate();
  const ticks = useTicks();
  const [usualType, setUsualType] = useState<FacilityType>("hide");
  const { territories, facilities } = file.preview;
  const selection = useMemo(
    () => ({
      territories: territories.filter(ticks.isTicked),
      facilities: facilities.filter(ticks.isTicked).map((place) => ({ ...place, type: place.type ?? usualType })),
    }),
    [territories, facilities, ticks, usualType],
  );

  const lists = [
    {
      title: t("imports.map.territories"),
      offers: territories.map((item) => ({
        item,
        label: item.name,
        hint: dotted(
          writeHectares(item.hectares, format),
          item.holes.length > 0 && t("imports.map.holes", { count: item.holes.length }),
        ),
      })),
    },
    {
      title: t("imports.map.facilities"),
      offers: facilities.map((item) => ({
        item,
        label: item.name,
        hint: t(`facilities.types.${item.type ?? usualType}`),
      })),
    },
  ];

  async function save(): Promise<void> {
    const { added } = await send(importRoutes.saveMap, { body: selection });
    notify(t("imports.map.saved", { count: added }));
    back();
  }

  return (
    <ImportReview file={file} lists={lists} ticks={ticks} onSave={save}>
      <SelectionMap selection={selection} />
      {facilities.some(({ type, known }) => !type && !known) && (
        <Field label={t("imports.map.usualType")}>
          <Select
            label={t("imports.map.usualType")}
            options={facilityType.options.map((value) => ({ value, label: t(`facilities.types.${value}`) }))}
            value={usualType}
            onChange={setUsualType}
          />
        </Field>
      )}
    </ImportReview>
  );
}
