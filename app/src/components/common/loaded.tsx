import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { isRefusal } from "../../api/api-error";
import { RADIUS } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import type { AsyncValue } from "../../hooks/common/use-async-value";
import { describeError } from "../../i18n/describe";
import { Button } from "./button";
import { Card } from "./card";
import { EmptyState } from "./empty-state";
import { Column } from "./layout";

function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column accessible role="progressbar" aria-label={t("common.loading")}>
      {(["70%", "50%", "60%"] as const).map((width) => (
        <Card key={width} padding="lg">
          <View style={[styles.line, { width, backgroundColor: colors.field }]} />
          <View style={[styles.line, { backgroundColor: colors.page }]} />
        </Card>
      ))}
      <ActivityIndicator aria-hidden color={colors.primary} />
    </Column>
  );
}

interface Props<Data> {
  read: AsyncValue<Data>;
  children(data: Data): ReactNode;
}

/** Shows the data if there is any, however old. Otherwise a skeleton, or the failure with a way to retry. */
export function Loaded<Data>({ read: { data, error, refetch }, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (data !== undefined) return children(data);
  if (!error) return <Skeleton />;
  if (isRefusal(error, "notFound"))
    return <EmptyState icon="file-hidden" title={t("common.gone.title")} text={t("common.gone.text")} />;
  return (
    <EmptyState icon="cloud-off-outline" title={t("common.loadFailed")} text={describeError(error)}>
      <Button label={t("common.retry")} icon="refresh" look="secondary" onPress={() => refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ line: { height: 16, borderRadius: RADIUS } });
