import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "./app-text";
import { Card } from "./card";
import { Column } from "./layout";

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | false | null | undefined;
  /** Takes both columns. */
  wide?: boolean;
}

/** A longer value takes both columns, where it breaks at spaces and not inside a word. */
const MAX_HALF_WIDTH_LENGTH = 24;

export function FactsCard({ facts }: { facts: Fact[] }): ReactNode {
  return (
    <Card gap="md" padding="lg" style={styles.card}>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, wide }) => (
          <Column
            key={label}
            gap="xs"
            style={wide || String(value).length > MAX_HALF_WIDTH_LENGTH ? styles.wide : styles.half}
          >
            <AppText variant="label">{label}</AppText>
            <AppText selectable>{value}</AppText>
          </Column>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap" },
  half: { flexBasis: "45%", flexGrow: 1, flexShrink: 1 },
  wide: { width: "100%" },
});
