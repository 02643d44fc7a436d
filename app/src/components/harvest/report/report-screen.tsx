import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import { isClosed, mayCorrect } from "@waidkreis/contracts/rules/harvest-report";
import type { HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/common/use-format";
import { useNow } from "../../../hooks/common/use-now";
import { useRecord } from "../../../hooks/data/use-read";
import { useFactWording } from "../../../hooks/harvest/use-fact-wording";
import { useHarvestWords } from "../../../hooks/harvest/use-harvest-words";
import { useReportActions } from "../../../hooks/harvest/use-report-actions";
import { useOpenRecordForm } from "../../../hooks/outbox/use-open-record-form";
import { useUser } from "../../../hooks/session/use-user";
import { ActionStrip } from "../../common/action-strip";
import { AppText } from "../../common/app-text";
import { FactsCard } from "../../common/facts-card";
import { Loaded } from "../../common/loaded";
import { Screen } from "../../common/screen";
import { PlaceMap } from "../../map/place-map";
import { CarcassAdvice } from "../carcass-advice";
import { QueuedReports } from "../queued-reports";
import { ReportStatus } from "../report-card";
import { ReportHistory } from "./report-history";
import { ShotDecision } from "./shot-decision";

export function ReportScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const read = useRecord(harvestRoutes, id);
  return (
    <Screen title={t("harvest.detail.title")}>
      <QueuedReports id={id} />
      <Loaded read={read}>{(report) => <ReportDetail report={report} />}</Loaded>
    </Screen>
  );
}

function ReportDetail({ report }: { report: HarvestReport }): ReactNode {
  const { t } = useTranslation();
  const openRecordForm = useOpenRecordForm();
  const user = useUser();
  const format = useFormat();
  const words = useHarvestWords();
  const worded = useFactWording()(report);
  const { annul } = useReportActions(report);
  const changeable = mayCorrect(report, user, useNow());
  const { id, status, lat, lng } = report;

  return (
    <>
      <AppText variant="title" role="heading">
        {words.report(report)}
      </AppText>
      <ReportStatus status={status} />
      {status !== "booked" && <AppText color="muted">{t(`harvest.detail.${status}`)}</AppText>}
      {status === "waiting" && user.role === "admin" && <ShotDecision report={report} />}
      <FactsCard
        facts={[
          { label: t("harvest.form.day"), value: format.date(report.at) },
          { label: t("harvest.form.clock"), value: format.time(report.at) },
          { label: t("harvest.fields.count"), value: worded.count },
          { label: t("harvest.fields.sex"), value: worded.sex },
          { label: t("harvest.detail.weight"), value: worded.weightKg },
          { label: t("harvest.fields.tagNumber"), value: report.tagNumber },
          { label: t("harvest.fields.roadKill"), value: worded.roadKill, wide: true },
          { label: t("harvest.fields.shooterName"), value: report.shooterName, wide: true },
          { label: t("harvest.fields.territoryId"), value: report.territoryName },
          { label: t("harvest.detail.author"), value: report.userName ?? t("harvest.deletedUser") },
          { label: t("harvest.fields.remark"), value: report.remark, wide: true },
        ]}
      />
      {!isClosed(report) && (
        <>
          {changeable ? (
            <ActionStrip
              actions={[
                {
                  icon: "pencil-outline",
                  label: t("harvest.detail.correct"),
                  onPress: () => openRecordForm("CorrectHarvest", id),
                },
                { icon: "cancel", label: t("harvest.annul.action"), onPress: annul, danger: true },
              ]}
            />
          ) : (
            <AppText variant="small">{t("refusals.correctionTooLate")}</AppText>
          )}
          <CarcassAdvice species={report.species} category={report.category} />
        </>
      )}
      {lat !== null && lng !== null && <PlaceMap place={{ lat, lng }} icon="target" />}
      <ReportHistory report={report} />
    </>
  );
}
