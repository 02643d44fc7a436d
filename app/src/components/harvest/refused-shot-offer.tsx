import type { ReactNode } from "react";
import type { OutboxItem } from "../../services/outbox/outbox-item";

export function RefusedShotOffer(_: { item: OutboxItem }): ReactNode {
  return null;
}
