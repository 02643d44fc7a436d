import { useAtomValue } from "jotai";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import { outbox, outboxItemsAtom } from "../../atoms/outbox-atoms";
import { sessionAtom } from "../../atoms/session-atoms";
import { store } from "../../atoms/store";
import { describeError } from "../../i18n/describe";
import { onChangeElsewhere } from "../../services/other-tabs";
import type { OutboxItem } from "../../services/outbox/outbox-item";
import { OUTBOX_PREFIX, sweepKeptFiles } from "../../services/outbox/outbox-storage";
import { useNavigate } from "../routing/use-navigate";
import { useOnResume } from "../session/use-on-resume";

const TIMER_MS = 2_000;

function listWaitingIds(items: OutboxItem[]): string[] {
  return items.filter(({ refusal }) => !refusal).map(({ id }) => id);
}

/** Sends the loaded outbox on reconnect, on foreground and by timer, and tells the user of a refusal. */
export function useOutboxSending(): void {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const token = useAtomValue(sessionAtom)?.token;

  const tellOfRefusal = useEffectEvent(async ({ label, refusal }: OutboxItem) => {
    const message = t("outbox.refusedMessage", { label, reason: describeError(refusal) });
    if (
      await confirm({
        title: t("outbox.refusedTitle"),
        message,
        confirmLabel: t("outbox.open"),
        cancelLabel: t("common.later"),
        keepOnNavigation: true,
      })
    )
      open("Outbox");
  });

  useEffect(() => {
    if (!token) return;
    const box = outbox();
    void sweepKeptFiles();
    let waiting = listWaitingIds(store.get(outboxItemsAtom));
    const timer = setInterval(() => waiting.length > 0 && void box.flush(), TIMER_MS);
    const stops = [
      () => clearInterval(timer),
      onChangeElsewhere(OUTBOX_PREFIX, () => void box.reload()),
      store.sub(outboxItemsAtom, () => {
        const items = store.get(outboxItemsAtom);
        const refused = items.find(({ id, refusal }) => refusal && waiting.includes(id));
        waiting = listWaitingIds(items);
        if (refused) void tellOfRefusal(refused);
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [token]);

  useOnResume(() => token && void outbox().flush(true));
}
