import { routeName, type AnswerOf, type InputOf, type Route, type RouteInput } from "@waidkreis/contracts/routes/route";
import { randomUUID } from "expo-crypto";
import { refreshAfter } from "../../api/queries";
import { sendAndCache } from "../../api/write-through";
import { onlineAtom } from "../../atoms/connection-atoms";
import { notify } from "../../atoms/feedback-atoms";
import { attendedAtom, outbox } from "../../atoms/outbox-atoms";
import { store } from "../../atoms/store";
import { i18n } from "../../i18n";
import type { Attachment } from "../../services/attachment";
import type { Outcome } from "../../services/outbox/outbox";
import type { Draft } from "../form/use-draft";

interface QueueOptions {
  /** What the outbox calls the item, such as "Rehbock, erlegt". */
  label: string;
  /** The snackbar's text once the server has it. */
  success?: string;
  /** The form's `draft`, so that the item can be opened in that form again. */
  draft?: Draft;
  /** Every attachment whose key stands in the body. */
  attachments?: Attachment[];
}

/** A form waits this long for the answer. After that the outbox carries on alone. */
const RESPONSE_TIMEOUT_MS = 5_000;

/** Sends at once and refreshes what the route outdates. Any failure is thrown. */
export async function send<R extends Route>(route: R, input?: InputOf<R>, success?: string): Promise<AnswerOf<R>> {
  // A refusal, such as a clash, also shows that the screen was out of date.
  const answer = await sendAndCache(route, input as RouteInput).finally(() => void refreshAfter(route));
  if (success) notify(success);
  return answer as AnswerOf<R>;
}

function awaitBriefly(outcome: Promise<Outcome>): Promise<Outcome> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ state: "waiting" }), store.get(onlineAtom) ? RESPONSE_TIMEOUT_MS : 0);
    outcome.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Stores the write in the outbox, then tries it. Yields the answer, or undefined if the item stays queued.
 * A prompt refusal is thrown instead, for the form that is still open to show.
 */
export async function sendOrQueue<R extends Route & { queues: true }>(
  route: R,
  input: InputOf<R>,
  options: QueueOptions,
): Promise<AnswerOf<R> | undefined> {
  const { label, success, draft, attachments = [] } = options;
  const box = outbox();
  const id = draft?.itemId ?? randomUUID();
  store.set(attendedAtom, (ids) => [...ids, id]);
  try {
    await box.put({
      id,
      label,
      route: routeName(route),
      input: input as RouteInput,
      attachments: attachments.filter(({ file }) => file),
      editor: draft?.editor(),
    });
    await draft?.release();
    const outcome = await awaitBriefly(box.send(id));
    if (outcome.state === "waiting") return void notify(i18n.t("outbox.queued"));
    void refreshAfter(route);
    if (outcome.state === "refused") {
      // The outbox keeps an item that came from it, or whose form has been closed meanwhile.
      const staysInOutbox = draft && (draft.itemId || !draft.isFormMounted());
      if (!staysInOutbox) await box.discard(id, true);
      throw outcome.error;
    }
    if (success) notify(success);
    return outcome.answer as AnswerOf<R>;
  } finally {
    store.set(attendedAtom, (ids) => ids.filter((other) => other !== id));
  }
}
