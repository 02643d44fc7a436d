import { harvestRoutes } from "@waidkreis/contracts/routes/harvest";
import type { HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import { sendOrQueue } from "../data/write";
import { useHarvestWords } from "./use-harvest-words";

interface ReportActions {
  /** With a target, it is raised to that first. */
  book(target: number | undefined): Promise<void>;
  dismiss(): Promise<void>;
  annul(): Promise<void>;
}

export function useReportActions(report: HarvestReport): ReportActions {
  const { t } = useTranslation();
  const name = useHarvestWords().report(report);
  const params = { id: report.id };

  const wording = (action: keyof ReportActions): { label: string; success: string } => ({
    label: `${t(`harvest.${action}.action`)}: ${name}`,
    success: t(`harvest.${action}.done`),
  });
  const agrees = (action: "dismiss" | "annul"): Promise<boolean> =>
    confirm({
      title: t(`harvest.${action}.question`),
      message: t(`harvest.${action}.consequence`, { name }),
      confirmLabel: t(`harvest.${action}.action`),
      destructive: true,
    });

  return {
    async book(target) {
      await sendOrQueue(harvestRoutes.book, { params, body: { target } }, wording("book"));
    },
    async dismiss() {
      if (await agrees("dismiss")) await sendOrQueue(harvestRoutes.dismiss, { params }, wording("dismiss"));
    },
    async annul() {
      if (await agrees("annul")) await sendOrQueue(harvestRoutes.remove, { params }, wording("annul"));
    },
  };
}
