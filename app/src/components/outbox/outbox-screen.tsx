import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { outboxItemsAtom, outboxProgressAtom } from "../../atoms/outbox-atoms";
import { SPACE } from "../../constants/theme";
import { useOutboxActions } from "../../hooks/outbox/use-outbox-actions";
import { describeError } from "../../i18n/describe";
import type { OutboxItem } from "../../services/outbox/outbox-item";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { EmptyState } from "../common/empty-state";
import { Column, Row } from "../common/layout";
import { Screen } from "../common/screen";
import { Note } from "../common/status";
import { RefusedShotOffer } from "../harvest/refused-shot-offer";
import { QueuedCard } from "./queued-items";

export function OutboxScreen(): ReactNode {
  const { t } = useTranslation();
  const items = useAtomValue(outboxItemsAtom);
  return (
    <Screen title={t("outbox.title")}>
      {items.length === 0 ? (
        <EmptyState icon="check-all" title={t("outbox.empty.title")} text={t("outbox.empty.text")} />
      ) : (
        <AppText color="muted">{t("outbox.intro")}</AppText>
      )}
      {items.map((item) => (
        <OutboxCard key={item.id} item={item} />
      ))}
    </Screen>
  );
}

function OutboxCard({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const { retry, edit, discard } = useOutboxActions(item);
  const sending = useAtomValue(outboxProgressAtom)[item.id] !== undefined;
  return (
    <Card role="group" aria-label={item.label} padding="none" gap="none">
      <QueuedCard item={item} />
      <Column gap="sm" style={styles.actions}>
        {item.refusal && <Note tone="danger" text={describeError(item.refusal)} />}
        <RefusedShotOffer item={item} />
        <Row wrap>
          {!sending && (
            <Button grow look="secondary" label={t(item.refusal ? "common.retry" : "outbox.sendNow")} onPress={retry} />
          )}
          {!sending && item.editor && <Button grow look="secondary" label={t("common.edit")} onPress={edit} />}
          <Button grow look="quiet" label={t("common.discard")} onPress={discard} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { padding: SPACE.md, paddingTop: 0 } });
