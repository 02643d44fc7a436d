import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDesk } from "../../../hooks/common/use-desk";
import { useList } from "../../../hooks/data/use-read";
import { useCurrentSeason } from "../../../hooks/harvest/use-current-season";
import { useNavigate } from "../../../hooks/routing/use-navigate";
import { Button } from "../../common/button";
import { Chips } from "../../common/chips";
import { Column, Row } from "../../common/layout";
import { ListCard } from "../../common/list-card";
import { Loaded } from "../../common/loaded";
import { Screen } from "../../common/screen";
import { ExportButton } from "../export-button";
import { ReportCard } from "../report-card";
import { SeasonSelect } from "../season-select";
import { FiguresBanner } from "./figures-banner";
import { SeasonAnalysis } from "./season-analysis";
import { SeasonPlan } from "./season-plan";

const PARTS = ["plan", "analysis"] as const;

export function OverviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const desk = useDesk();
  const current = useCurrentSeason();
  const [season = current, setSeason] = useState<string>();
  const [part, setPart] = useState<(typeof PARTS)[number]>("plan");
  const read = useList(harvestRoutes.overview, { query: { season } });
  const waiting = useList(harvestRoutes.list, { query: { status: "waiting" } });

  return (
    <Screen title={t("harvest.overview.title")} width="wide" footer={<ExportButton season={season} />}>
      {waiting.data?.map((report) => (
        <ReportCard key={report.id} report={report} />
      ))}
      {waiting.loadMore && <Button look="quiet" label={t("common.loadMore")} onPress={waiting.loadMore} />}
      <SeasonSelect season={season} onChange={setSeason} />
      <Loaded read={read}>
        {(lines) => {
          const parts = {
            plan: <SeasonPlan key={season} season={season} lines={lines} />,
            analysis: (
              <>
                <SeasonAnalysis key={season} season={season} lines={lines} />
                <ListCard
                  icon="format-list-bulleted"
                  title={t("harvest.list.title")}
                  subtitle={t("harvest.overview.listHint")}
                  onPress={() => open("HarvestList", { season })}
                />
              </>
            ),
          };
          return (
            <>
              <FiguresBanner lines={lines} />
              {desk ? (
                <Row gap="lg" align="flex-start">
                  <Column style={styles.plan}>{parts.plan}</Column>
                  <Column grow>{parts.analysis}</Column>
                </Row>
              ) : (
                <>
                  <Chips
                    label={t("harvest.overview.title")}
                    options={PARTS.map((value) => ({ value, label: t(`harvest.overview.${value}`) }))}
                    value={part}
                    onChange={setPart}
                  />
                  {parts[part]}
                </>
              )}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ plan: { flex: 1.7, minWidth: 440 } });
