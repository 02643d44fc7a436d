import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { routeOf, type OutboxItem } from "../../services/outbox/outbox-item";
import { dotted } from "../../utils/format";
import { ListCard } from "../common/list-card";
import { OutboxStatus } from "./outbox-status";

const KINDS = { GET: "change", PUT: "change", PATCH: "change", POST: "create", DELETE: "remove" } as const;

export function QueuedCard({ item, onPress }: { item: OutboxItem; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const count = item.attachments.length;
  const subtitle = dotted(
    t(`outbox.kind.${KINDS[routeOf(item).method]}`),
    format.dayAndTime(item.queuedAt),
    count > 0 && t("outbox.files", { count }),
  );
  return (
    <ListCard icon="tray-arrow-up" title={item.label} subtitle={subtitle} onPress={onPress}>
      <OutboxStatus item={item} />
    </ListCard>
  );
}

/** Heads a list or a detail with its own unsent items, marked. A tap opens the outbox. */
export function QueuedItems({ items }: { items: OutboxItem[] }): ReactNode {
  const { open } = useNavigate();
  return items.map((item) => <QueuedCard key={item.id} item={item} onPress={() => open("Outbox")} />);
}
