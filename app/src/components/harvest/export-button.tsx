import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useTerritoryOptions } from "../../hooks/harvest/use-territory-options";
import { shareServed } from "../../hooks/media/share-file";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Dialog } from "../common/dialog";
import { Section } from "../common/section";
import { Select } from "../common/select";

interface Props {
  season: string;
  /** The territory that is offered first. */
  territoryId?: string;
}

export function ExportButton(props: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function begin(): void {
    // Leaving its box saves a target that was just typed, so that the export holds it.
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Button icon="export-variant" label={t("harvest.export.action")} onPress={begin} />
      {open && <ExportDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function ExportDialog({ season, territoryId: offered, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const territories = useTerritoryOptions(season);
  const [territoryId, setTerritoryId] = useState(offered);
  const territoryName = territoryId && territories.find(({ value }) => value === territoryId)?.label;
  const listName = [t("harvest.list.title"), season, territoryName].filter(Boolean).join(" ");
  const list = { query: { season, territoryId } };

  return (
    <Dialog title={t("harvest.export.title", { season })} onClose={onClose}>
      <Section title={t("harvest.list.title")}>
        <AppText variant="small">{t("harvest.export.listHint")}</AppText>
        {territories.length > 1 && (
          <Select
            label={t("harvest.fields.territoryId")}
            options={territories}
            value={territoryId}
            onChange={setTerritoryId}
          />
        )}
        <Button
          look="secondary"
          icon="file-pdf-box"
          label={t("harvest.export.listPdf")}
          onPress={() => shareServed(harvestRoutes.listPdf, list, `${listName}.pdf`)}
        />
        <Button
          look="secondary"
          icon="file-table-outline"
          label={t("harvest.export.listCsv")}
          onPress={() => shareServed(harvestRoutes.listCsv, list, `${listName}.csv`)}
        />
      </Section>
      <Section title={t("harvest.overview.title")}>
        <AppText variant="small">{t("harvest.export.overviewHint")}</AppText>
        <Button
          look="secondary"
          icon="file-table-outline"
          label={t("harvest.export.overviewCsv")}
          onPress={() =>
            shareServed(
              harvestRoutes.overviewCsv,
              { query: { season } },
              `${t("harvest.overview.title")} ${season}.csv`,
            )
          }
        />
      </Section>
    </Dialog>
  );
}
