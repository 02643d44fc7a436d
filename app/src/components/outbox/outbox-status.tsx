import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { outboxProgressAtom } from "../../atoms/outbox-atoms";
import type { OutboxItem } from "../../services/outbox/outbox-item";
import { Progress } from "../common/progress";
import { StatusTag } from "../common/status";

export function OutboxStatus({ item }: { item: OutboxItem }): ReactNode {
  const { t } = useTranslation();
  const progress = useAtomValue(outboxProgressAtom)[item.id];
  if (progress !== undefined) {
    const text = t("outbox.state.sending", { percent: Math.round(progress * 100) });
    return (
      <>
        <StatusTag icon="tray-arrow-up" text={text} />
        <Progress fraction={progress} label={text} />
      </>
    );
  }
  return item.refusal ? (
    <StatusTag tone="danger" text={t("outbox.state.refused")} />
  ) : (
    <StatusTag tone="warning" icon="clock-outline" text={t("outbox.state.waiting")} />
  );
}
