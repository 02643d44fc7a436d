import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { GAME_SPECIES } from "@waidkreis/contracts/rules/species";
import { harvestCategory, harvestFilter, type HarvestFilter } from "@waidkreis/contracts/schemas/harvest";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDesk } from "../../hooks/common/use-desk";
import { useList } from "../../hooks/data/use-read";
import { useCurrentSeason } from "../../hooks/harvest/use-current-season";
import { useSpeciesOptions } from "../../hooks/harvest/use-species-options";
import { useTerritoryOptions } from "../../hooks/harvest/use-territory-options";
import { Button } from "../common/button";
import type { Option } from "../common/chips";
import { EmptyState } from "../common/empty-state";
import { Field } from "../common/fields/field";
import { Row } from "../common/layout";
import { ListScreen } from "../common/list-screen";
import { Select } from "../common/select";
import { ExportButton } from "./export-button";
import { QueuedReports } from "./queued-reports";
import { ReportCard } from "./report-card";
import { SeasonSelect } from "./season-select";

type Filter = Pick<HarvestFilter, "species" | "category" | "territoryId" | "status">;

const UNFILTERED: Filter = { status: "booked" };

export function HarvestListScreen({ season: opened }: { season?: string }): ReactNode {
  const { t } = useTranslation();
  const current = useCurrentSeason();
  const [season = current, setSeason] = useState(opened);
  const [filter, setFilter] = useState(UNFILTERED);
  const [filtering, setFiltering] = useState(useDesk());
  const read = useList(harvestRoutes.list, { query: { ...filter, season } });

  return (
    <ListScreen
      title={t("harvest.list.title")}
      read={read}
      header={
        <>
          <SeasonSelect season={season} onChange={setSeason} />
          {filtering ? (
            <FilterFields season={season} filter={filter} onChange={setFilter} />
          ) : (
            <Button
              look="secondary"
              icon="filter-variant"
              label={t("harvest.list.filter")}
              onPress={() => setFiltering(true)}
            />
          )}
          <QueuedReports />
        </>
      }
      renderItem={(report) => <ReportCard report={report} />}
      empty={
        <EmptyState icon="format-list-bulleted" title={t("harvest.list.emptyTitle")} text={t("harvest.list.emptyText")}>
          {filter !== UNFILTERED && (
            <Button look="secondary" label={t("harvest.list.resetFilter")} onPress={() => setFilter(UNFILTERED)} />
          )}
        </EmptyState>
      }
      footer={<ExportButton season={season} territoryId={filter.territoryId} />}
    />
  );
}

function FilterFields({
  season,
  filter,
  onChange,
}: {
  season: string;
  filter: Filter;
  onChange(filter: Filter): void;
}): ReactNode {
  const { t } = useTranslation();
  const all = { value: undefined, label: t("harvest.list.all") };
  const choices: [keyof Filter, Option<string | undefined>[]][] = [
    ["species", [all, ...useSpeciesOptions(GAME_SPECIES)]],
    [
      "category",
      [all, ...harvestCategory.options.map((value) => ({ value, label: t(`harvest.categories.${value}`) }))],
    ],
    ["territoryId", useTerritoryOptions(season)],
    [
      "status",
      harvestFilter.shape.status.unwrap().options.map((value) => ({ value, label: t(`harvest.statuses.${value}`) })),
    ],
  ];
  return (
    <Row wrap align="flex-start">
      {choices.map(([name, options]) => (
        <Field key={name} grow label={t(`harvest.fields.${name}`)}>
          <Select
            label={t(`harvest.fields.${name}`)}
            options={options}
            value={filter[name]}
            onChange={(value) => onChange({ ...filter, [name]: value })}
          />
        </Field>
      ))}
    </Row>
  );
}
