import type { HarvestReport } from "@waidkreis/contracts/schemas/harvest";
import { notify } from "../../atoms/feedback-atoms";
import { outbox } from "../../atoms/outbox-atoms";
import { i18n } from "../../i18n";
import type { OutboxItem } from "../../services/outbox/outbox-item";

export function notifyReportFiled(report: HarvestReport | undefined, label: string): void {
  notify(report?.status === "booked" ? i18n.t("harvest.form.filed", { label }) : i18n.t("harvest.passOn.done"));
}

/** Sends a refused shot from the outbox again, this time for the admins to decide on. */
export async function passOnRefused(item: OutboxItem): Promise<void> {
  const { id, route, label, attachments, editor } = item;
  await outbox().put({
    id,
    route,
    label,
    attachments,
    editor,
    input: { body: { ...(item.input.body as object), passOn: true } },
  });
  const outcome = await outbox().send(id);
  if (outcome.state === "refused") throw outcome.error;
  if (outcome.state === "waiting") return notify(i18n.t("outbox.queued"));
  notifyReportFiled(outcome.answer as HarvestReport | undefined, label);
}
