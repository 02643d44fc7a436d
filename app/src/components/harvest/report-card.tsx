import type { HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useHarvestWords } from "../../hooks/harvest/use-harvest-words";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { ListCard } from "../common/list-card";
import { StatusTag } from "../common/status";

const ICONS = { shot: "target", fallen: "leaf", wolfKill: "paw" } as const;
const TONES = { booked: "good", waiting: "warning", dismissed: "danger", voided: "danger" } as const;

export function ReportStatus({ status }: Pick<HarvestReport, "status">): ReactNode {
  const { t } = useTranslation();
  return <StatusTag tone={TONES[status]} text={t(`harvest.statuses.${status}`)} />;
}

/** In a list of one's own reports, `own` leaves the author's name out. */
export function ReportCard({ report, own }: { report: HarvestReport; own?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const words = useHarvestWords();
  const author = !own && (report.userName ?? t("harvest.deletedUser"));
  const origin = dotted(report.territoryName, report.shooterName || author);
  return (
    <ListCard
      icon={report.roadKill ? "car-outline" : ICONS[report.category]}
      title={words.report(report)}
      subtitle={[format.dayAndTime(report.at), origin].filter(Boolean).join("\n")}
      onPress={() => open("HarvestReport", { id: report.id })}
    >
      {report.status !== "booked" && <ReportStatus status={report.status} />}
    </ListCard>
  );
}
