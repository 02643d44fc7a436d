import { eventRoutes } from "@waidkreis/contracts/routes/events";
import type { GroupEvent, Reply } from "@waidkreis/contracts/schemas/events";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { dotted } from "../../utils/format";
import { useRecord } from "../data/use-read";
import { sendOrQueue } from "../data/write";
import { useQueued, type Queued } from "../outbox/use-queued";

export function useUnsentReply({ id }: GroupEvent): Queued<typeof eventRoutes.reply> | undefined {
  return useQueued(eventRoutes.reply)
    .filter(({ input, refusal }) => input.params.id === id && !refusal)
    .at(-1);
}

/** The user's latest reply, even one that is still in the outbox. */
export function useOwnReply(event: GroupEvent): Reply | null {
  const unsent = useUnsentReply(event)?.input.body;
  return unsent ? { answer: unsent.answer, guests: unsent.guests ?? 0 } : event.myReply;
}

/** A reply shows from the tap until it is stored or queued, so that a second guest is counted on from the first. */
export function useReply(event: GroupEvent): [Reply | null, (reply: Reply) => Promise<void>] {
  const { t } = useTranslation();
  // The `event` prop lags one render behind the cache, so the old reply would flash when `tapped` is cleared.
  const { data: cachedEvent = event } = useRecord(eventRoutes, event.id);
  const known = useOwnReply(cachedEvent);
  const [tapped, setTapped] = useState<Reply>();

  async function reply(body: Reply): Promise<void> {
    const label = dotted(t(`events.answered.${body.answer}`), event.title);
    setTapped(body);
    try {
      await sendOrQueue(eventRoutes.reply, { params: { id: event.id }, body }, { label });
    } finally {
      setTapped((latest) => (latest === body ? undefined : latest));
    }
  }

  return [tapped ?? known, reply];
}
