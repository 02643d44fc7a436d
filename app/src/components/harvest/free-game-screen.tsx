import { classKey } from "@waidkreis/contracts/rules/harvest-totals";
import type { HarvestLine } from "@waidkreis/contracts/schemas/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCurrentSeason } from "../../hooks/harvest/use-current-season";
import { useHarvestWords } from "../../hooks/harvest/use-harvest-words";
import { useLights } from "../../hooks/harvest/use-lights";
import { useLineSections } from "../../hooks/harvest/use-line-sections";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { Row } from "../common/layout";
import { ListCard } from "../common/list-card";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { Section } from "../common/section";
import { ReportHarvestButton } from "./report-harvest-button";
import { LightTag, TrafficLight } from "./traffic-light";

export function FreeGameScreen(): ReactNode {
  const { t } = useTranslation();
  const season = useCurrentSeason();
  const lights = useLights(season);
  return (
    <Screen title={t("harvest.free.title")} footer={<ReportHarvestButton />}>
      <Loaded read={lights}>
        {(lines) => (
          <>
            <AppText variant="small">{dotted(t("harvest.seasonNamed", { season }), lights.provenance)}</AppText>
            <PlannedClasses lines={lines.filter(({ target }) => target !== null)} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function PlannedClasses({ lines }: { lines: HarvestLine[] }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const words = useHarvestWords();
  const isAdmin = useMay("admin");
  const sections = useLineSections(lines);
  if (sections.length === 0) {
    return (
      <EmptyState icon="traffic-light-outline" title={t("harvest.free.emptyTitle")} text={t("harvest.free.emptyText")}>
        {isAdmin && (
          <Button look="secondary" label={t("harvest.free.setTargets")} onPress={() => open("HarvestOverview")} />
        )}
      </EmptyState>
    );
  }
  return sections.map(({ title, rows }) => (
    <Section key={title} title={title}>
      {rows.map(({ name, line }) => (
        <ListCard
          key={classKey(line)}
          title={name}
          leading={<TrafficLight light={line.light} height={50} />}
          onPress={() => open("ReportHarvest", { species: line.species, ageClass: line.ageClass })}
        >
          <Row wrap>
            <LightTag line={line} />
            <AppText variant="small">{words.count(line)}</AppText>
          </Row>
        </ListCard>
      ))}
    </Section>
  ));
}
