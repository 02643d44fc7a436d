import { lineFor } from "@waidkreis/contracts/rules/harvest-totals";
import { admitsShots } from "@waidkreis/contracts/rules/traffic-light";
import type { HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLights } from "../../../hooks/harvest/use-lights";
import { useReportActions } from "../../../hooks/harvest/use-report-actions";
import { Button } from "../../common/button";
import { Row } from "../../common/layout";
import { LightCard } from "../traffic-light";

/** An admin's choice on a shot that was passed on. */
export function ShotDecision({ report }: { report: HarvestReport }): ReactNode {
  const { t } = useTranslation();
  const lights = useLights(report.season);
  const { book, dismiss } = useReportActions(report);
  const line = lineFor(lights.data ?? [], report);
  const target = report.category !== "shot" || admitsShots(line, report.count) ? undefined : line.shot + report.count;
  return (
    <>
      <LightCard lights={lights} game={report} />
      <Row wrap>
        <Button
          grow
          disabled={!lights.data}
          label={target ? t("harvest.book.raising", { target }) : t("harvest.book.action")}
          onPress={() => book(target)}
        />
        <Button grow look="danger" label={t("harvest.dismiss.action")} onPress={dismiss} />
      </Row>
    </>
  );
}
