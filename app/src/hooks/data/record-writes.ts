import type { Route } from "@waidkreis/contracts/routes/route";
import type * as z from "zod";
import { confirm } from "../../atoms/feedback-atoms";
import { i18n } from "../../i18n";
import type { Draft } from "../form/use-draft";
import { sendOrQueue } from "./write";

type Write = Route & { queues: true };

type SaveOptions<Body> = Parameters<typeof sendOrQueue>[2] & {
  draft: Draft;
  /** Fields that make sense only as a whole, and so are all sent if one changed. */
  together?: (keyof Body)[];
};

/**
 * Creates the record, or sends the fields that differ from it. A form may have been filled from an old copy,
 * and sending all fields would undo another admin's change, or one that still waits in the outbox.
 */
export async function saveRecord<Body extends object>(
  routes: { create: Write & { body: z.ZodType<unknown, Body> }; update: Write },
  record: { id: string; [field: string]: unknown } | undefined,
  body: NoInfer<Body>,
  { together = [], ...queueing }: SaveOptions<NoInfer<Body>>,
): Promise<unknown> {
  const options = { success: i18n.t("common.saved"), ...queueing };
  if (!record) return sendOrQueue(routes.create, { body: { ...body, id: options.draft.newId } } as never, options);

  const fields = Object.entries(body);
  const changed = fields.filter(([name, value]) => value !== record[name]);
  const bound = fields.filter(([name]) => together.some((other) => other === name));
  const sent = bound.some((field) => changed.includes(field)) ? [...changed, ...bound] : changed;
  return sendOrQueue(routes.update, { params: { id: record.id }, body: Object.fromEntries(sent) } as never, options);
}

/** Asks, then deletes. Yields whether the user agreed. */
export async function deleteRecord(
  routes: { remove: Write },
  id: string,
  { label, ...question }: { label: string; title: string; message: string },
): Promise<boolean> {
  if (!(await confirm({ ...question, confirmLabel: i18n.t("common.delete"), destructive: true }))) return false;
  await sendOrQueue(routes.remove, { params: { id } } as never, { label, success: i18n.t("common.deleted") });
  return true;
}
