import { harvestCategory, type HarvestTotals } from "@waidkreis/contracts/schemas/harvest";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../../constants/theme";
import { useColors } from "../../../hooks/common/use-colors";
import { AppText } from "../../common/app-text";

interface Layout {
  /** The name takes a line of its own, above the figures. */
  stacked?: boolean;
}

/** The head of a table with a column for each category. `lead` names a column before them. */
export function TotalsHead({ title, lead, stacked }: Layout & { title: string; lead?: string }): ReactNode {
  const { t } = useTranslation();
  const labels = [
    ...(lead ? [lead] : []),
    ...harvestCategory.options.map((category) => t(`harvest.categories.${category}`)),
  ];
  return (
    <View role="row" style={[styles.row, styles.head]}>
      <View role="columnheader" style={stacked ? styles.nameAbove : styles.name}>
        <AppText variant="heading">{title}</AppText>
      </View>
      {labels.map((label) => (
        <View key={label} role="columnheader" style={[styles.cell, stacked && styles.spread]}>
          <AppText variant="tiny" color="muted" maxFontSizeMultiplier={1.2} center>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** A row of that table. Its children name it. */
export function TotalsRow({
  totals,
  lead,
  stacked,
  children,
}: Layout & { totals: HarvestTotals; lead?: ReactNode; children: ReactNode }): ReactNode {
  const colors = useColors();
  const cell = [styles.cell, stacked && styles.spread];
  return (
    <View role="row" style={[styles.row, styles.ruled, { borderColor: colors.hairline }]}>
      <View role="rowheader" style={stacked ? styles.nameAbove : styles.name}>
        {children}
      </View>
      {lead ? (
        <View role="cell" style={cell}>
          {lead}
        </View>
      ) : null}
      {harvestCategory.options.map((category) => (
        <View key={category} role="cell" style={cell}>
          <AppText variant={totals[category] > 0 ? "strong" : "body"} color={totals[category] > 0 ? "ink" : "muted"}>
            {totals[category]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", rowGap: SPACE.xs },
  head: { paddingBottom: SPACE.sm },
  ruled: { borderTopWidth: 1, paddingVertical: SPACE.sm },
  name: { flex: 1, paddingRight: SPACE.md },
  nameAbove: { width: "100%" },
  cell: { width: 64, alignItems: "center" },
  spread: { width: "20%", flexGrow: 1 },
});
