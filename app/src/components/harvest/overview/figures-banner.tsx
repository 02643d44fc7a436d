import { jointQuota, sumTotals } from "@waidkreis/contracts/rules/harvest-totals";
import type { HarvestLine } from "@waidkreis/contracts/schemas/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/common/use-format";
import { useHarvestWords } from "../../../hooks/harvest/use-harvest-words";
import { AppText } from "../../common/app-text";
import { Card } from "../../common/card";
import { Column, Row } from "../../common/layout";

export function FiguresBanner({ lines }: { lines: HarvestLine[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useHarvestWords();
  const totals = sumTotals(lines);
  const quota = jointQuota(lines);
  const pairs = [
    [t("harvest.overview.plan"), quota.target === null ? words.free(quota) : words.count(quota)],
    [t("harvest.categories.fallen"), format.number(totals.fallen)],
    [t("harvest.categories.wolfKill"), format.number(totals.wolfKill)],
  ];
  return (
    <Card fill="sand" padding="lg">
      <Row wrap justify="space-between">
        <Row align="baseline">
          <AppText variant="figure">{format.number(totals.shot)}</AppText>
          <AppText variant="strong">{t("harvest.overview.headsShot", { count: totals.shot })}</AppText>
        </Row>
        <Row wrap gap="lg" style={{ maxWidth: "100%" }}>
          {pairs.map(([label, value]) => (
            <Column key={label} gap="none">
              <AppText variant="tiny" color="muted">
                {label}
              </AppText>
              <AppText variant="strong">{value}</AppText>
            </Column>
          ))}
        </Row>
      </Row>
    </Card>
  );
}
