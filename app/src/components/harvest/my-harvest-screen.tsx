import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OWN_REPORTS } from "../../constants/harvest";
import { useList } from "../../hooks/data/use-read";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { Button } from "../common/button";
import { EmptyState } from "../common/empty-state";
import { ListScreen } from "../common/list-screen";
import { QueuedReports } from "./queued-reports";
import { ReportCard } from "./report-card";
import { ReportHarvestButton } from "./report-harvest-button";

export function MyHarvestScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const read = useList(harvestRoutes.list, OWN_REPORTS);
  return (
    <ListScreen
      title={t("harvest.mine.title")}
      read={read}
      header={
        <>
          <Button
            look="secondary"
            icon="traffic-light-outline"
            label={t("harvest.free.title")}
            onPress={() => open("FreeGame")}
          />
          <QueuedReports />
        </>
      }
      renderItem={(report) => <ReportCard report={report} own />}
      empty={<EmptyState icon="target" title={t("harvest.mine.emptyTitle")} text={t("harvest.mine.emptyText")} />}
      footer={<ReportHarvestButton />}
    />
  );
}
