import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCancelling } from "../../hooks/reservations/use-cancelling";
import { Button } from "../common/button";
import { StatusTag } from "../common/status";
import { OutboxStatus } from "../outbox/outbox-status";

export function CancelButton({ held }: { held: Reservation }): ReactNode {
  const { t } = useTranslation();
  const { label, queued, cancel } = useCancelling(held);
  const action = t("reservations.cancel.action");
  if (queued?.refusal) return <OutboxStatus item={queued} />;
  if (queued) return <StatusTag tone="warning" icon="tray-arrow-up" text={t("reservations.cancel.queued")} />;
  return <Button look="quiet" icon="close" label={action} aria-label={`${action}: ${label}`} onPress={cancel} />;
}
