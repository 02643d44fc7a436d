import { reservationRoutes } from "@waidkreis/contracts/routes/reservations";
import type { Reservation } from "@waidkreis/contracts/schemas/reservations";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import type { OutboxItem } from "../../services/outbox/outbox-item";
import { dotted } from "../../utils/format";
import { useFormat } from "../common/use-format";
import { sendOrQueue } from "../data/write";
import { useQueuedForRecord } from "../outbox/use-queued";

interface Cancelling {
  /** Names the reservation. */
  label: string;
  /** The cancellation, while it waits for a connection. */
  queued: OutboxItem | undefined;
  cancel(): Promise<void>;
}

export function useCancelling(held: Reservation): Cancelling {
  const { t } = useTranslation();
  const label = dotted(held.facilityName, useFormat().span(held));
  return {
    label,
    queued: useQueuedForRecord(held.id, reservationRoutes.cancel)[0],
    async cancel() {
      const sure = await confirm({
        title: t("reservations.cancel.title"),
        message: t(held.eventId ? "reservations.cancel.huntMessage" : "reservations.cancel.message", { label }),
        confirmLabel: t("reservations.cancel.action"),
        cancelLabel: t("reservations.cancel.keep"),
        destructive: true,
      });
      if (sure)
        await sendOrQueue(
          reservationRoutes.cancel,
          { params: { id: held.id } },
          { label, success: t("reservations.cancel.done") },
        );
    },
  };
}
