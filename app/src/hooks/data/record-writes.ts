import type { AnswerOf, Route } from "@waidkreis/contracts/routes/route";
import type * as z from "zod";
import { confirm } from "../../atoms/feedback-atoms";
import { i18n } from "../../i18n";
import { pickChangedFields } from "../../utils/changed-fields";
import type { Draft } from "../form/use-draft";
import { sendOrQueue } from "./write";

type Write = Route & { queues: true };

type SaveOptions<Body> = Parameters<typeof sendOrQueue>[2] & {
  draft: Draft;
  /** Fields that make sense only as a whole, and so are all sent if one changed. */
  together?: (keyof Body)[];
};

/**
 * Creates a record, or patches the fields in which `body` differs from `record`, the copy that filled the form.
 * That copy may be stale, so a full update would overwrite concurrent or queued changes.
 * Returns the stored record, or undefined if the write stays queued.
 */
export async function saveRecord<Body extends object, Get extends Route>(
  routes: { get: Get; create: Write & { body: z.ZodType<unknown, Body> }; update: Write },
  record: { id: string; [field: string]: unknown } | undefined,
  body: NoInfer<Body>,
  { together, ...queueOptions }: SaveOptions<NoInfer<Body>>,
): Promise<AnswerOf<Get> | undefined> {
  const options = { success: i18n.t("common.saved"), ...queueOptions };
  const params = { id: record?.id ?? options.draft.newId };
  const answer = record
    ? await sendOrQueue(routes.update, { params, body: pickChangedFields(record, body, together) } as never, options)
    : await sendOrQueue(routes.create, { body: { ...body, ...params } } as never, options);
  return answer as AnswerOf<Get> | undefined;
}

/** Asks, then deletes. Yields whether the user agreed. */
export async function deleteRecord(
  routes: { remove: Write },
  id: string,
  { label, ...question }: { label: string; title: string; message: string; confirmLabel?: string },
): Promise<boolean> {
  if (!(await confirm({ confirmLabel: i18n.t("common.delete"), ...question, destructive: true }))) return false;
  await sendOrQueue(routes.remove, { params: { id } } as never, { label, success: i18n.t("common.deleted") });
  return true;
}
