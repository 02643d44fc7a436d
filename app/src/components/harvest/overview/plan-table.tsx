import { classKey, jointQuota, sumTotals } from "@waidkreis/contracts/rules/harvest-totals";
import { UNKNOWN_CLASS } from "@waidkreis/contracts/rules/species";
import type { HarvestLine } from "@waidkreis/contracts/schemas/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACE } from "../../../constants/theme";
import { useHarvestWords } from "../../../hooks/harvest/use-harvest-words";
import type { LineSection } from "../../../hooks/harvest/use-line-sections";
import { useTargetEditing } from "../../../hooks/harvest/use-target-editing";
import { AppText } from "../../common/app-text";
import { Card } from "../../common/card";
import { Input } from "../../common/input";
import { Row } from "../../common/layout";
import { OutboxStatus } from "../../outbox/outbox-status";
import { LightTag } from "../traffic-light";
import { TotalsHead, TotalsRow } from "./totals-row";

/** From this window width on, a class's name and light fit beside its figures. */
const ONE_LINE_WIDTH = 620;

export function PlanTable({ season, section: { title, rows } }: { season: string; section: LineSection }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const stacked = width < ONE_LINE_WIDTH * fontScale;
  const lines = rows.map(({ line }) => line);
  return (
    <Card role="table" aria-label={title} gap="none">
      <TotalsHead title={title} stacked={stacked} lead={t("harvest.targets.column")} />
      {rows.map((row) => (
        <PlanRow key={classKey(row.line)} {...row} season={season} stacked={stacked} />
      ))}
      {rows.length > 1 && (
        <TotalsRow
          totals={sumTotals(lines)}
          stacked={stacked}
          lead={<AppText variant="strong">{jointQuota(lines).target ?? "–"}</AppText>}
        >
          <AppText variant="label">{t("harvest.overview.total")}</AppText>
        </TotalsRow>
      )}
    </Card>
  );
}

function PlanRow({
  season,
  name,
  line,
  stacked,
}: {
  season: string;
  name: string;
  line: HarvestLine;
  stacked: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const words = useHarvestWords();
  const target = useTargetEditing(season, line);
  const box = (
    <Input
      label={t("harvest.targets.of", { game: words.game(line) })}
      value={target.text}
      onChangeText={target.type}
      onBlur={target.commit}
      error={target.unreadable}
      placeholder="–"
      inputMode="numeric"
      enterKeyHint="done"
      selectTextOnFocus
      style={styles.box}
    />
  );
  return (
    <TotalsRow
      totals={line}
      stacked={stacked}
      lead={line.ageClass === UNKNOWN_CLASS ? <AppText color="muted">–</AppText> : box}
    >
      <Row wrap gap="xs" justify="space-between">
        <AppText variant="strong">{name}</AppText>
        <View>{target.unsent ? <OutboxStatus item={target.unsent} /> : <LightTag line={line} />}</View>
      </Row>
      {target.unreadable && (
        <AppText variant="smallStrong" color="danger" role="alert">
          {t("harvest.targets.unreadable")}
        </AppText>
      )}
    </TotalsRow>
  );
}

const styles = StyleSheet.create({ box: { textAlign: "center", paddingLeft: SPACE.xs, paddingRight: SPACE.xs } });
