import { useTranslation } from "react-i18next";
import { confirm, notify } from "../../atoms/feedback-atoms";
import { outbox } from "../../atoms/outbox-atoms";
import type { ScreenName } from "../../navigation/screens";
import type { OutboxItem } from "../../services/outbox/outbox-item";
import { useNavigate } from "../routing/use-navigate";

export function useOutboxActions(item: OutboxItem): Record<"retry" | "edit" | "discard", () => Promise<void>> {
  const { t } = useTranslation();
  const { open } = useNavigate();
  return {
    async retry() {
      const outcome = await outbox().send(item.id);
      if (outcome.state === "refused") throw outcome.error;
      notify(t(outcome.state === "sent" ? "outbox.sent" : "outbox.stillWaiting"));
    },
    async edit() {
      // If the server has the first version, an edit under the same id would be taken for a repeat and lost.
      const outcome = item.fateUnknown ? await outbox().send(item.id) : undefined;
      if (outcome && outcome.state !== "refused")
        return notify(t(outcome.state === "sent" ? "outbox.arrivedAlready" : "outbox.editNeedsConnection"));
      open(item.editor?.screen as ScreenName, { ...item.editor?.params, outboxId: item.id } as never);
    },
    async discard() {
      const message = t(item.fateUnknown ? "outbox.discardUnknownFate" : "outbox.discardMessage", {
        label: item.label,
      });
      const title = t("outbox.discardTitle");
      if (!(await confirm({ title, message, confirmLabel: t("common.discard"), destructive: true }))) return;
      // The outbox keeps sending while the question is open.
      const discarded = await outbox().discard(item.id);
      if (!discarded) notify(t("outbox.arrivedAlready"), { failed: true });
      else if (discarded.fateUnknown && !item.fateUnknown) notify(t("outbox.mayHaveArrived"), { failed: true });
    },
  };
}
