import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "../../hooks/common/use-colors";
import { AppText } from "../common/app-text";
import { Column } from "../common/layout";
import { Progress } from "../common/progress";

export function FileLoading({ progress = 0 }: { progress?: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column grow align="center" justify="center" style={styles.column}>
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText color="muted">{t("common.loading")}</AppText>
      <Progress fraction={progress} label={t("common.loading")} />
    </Column>
  );
}

const styles = StyleSheet.create({ column: { width: 220, alignSelf: "center" } });
