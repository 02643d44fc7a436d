import { atom } from "jotai";
import { refreshAfter } from "../api/queries";
import { sendAndCache } from "../api/write-through";
import { uploadAttachment } from "../services/attachment-upload";
import { createOutbox, type Outbox } from "../services/outbox/outbox";
import { routeOf, type OutboxItem } from "../services/outbox/outbox-item";
import { outboxStorage } from "../services/outbox/outbox-storage";
import { probeConnection } from "./connection-atoms";
import { sessionAtom, type Session } from "./session-atoms";
import { store } from "./store";

const storedAtom = atom<{ userId?: string; items: OutboxItem[] }>({ items: [] });

/** Items whose form is still open and waiting for the answer. They show nowhere else yet. */
export const attendedAtom = atom<string[]>([]);
/** From 0 to 1, for each item that is being sent. */
export const outboxProgressAtom = atom<Record<string, number | undefined>>({});

export const outboxItemsAtom = atom((get) => {
  const { userId, items } = get(storedAtom);
  return userId === get(sessionAtom)?.user.id ? items.filter(({ id }) => !get(attendedAtom).includes(id)) : [];
});

function outboxOf({ token, user }: Session): Outbox {
  const isCurrent = (): boolean => store.get(sessionAtom)?.token === token;
  return createOutbox({
    storage: outboxStorage(user.id),
    transport: {
      reachable: async () => isCurrent() && probeConnection(),
      upload: (attachment, options) => uploadAttachment(attachment, { ...options, token }),
      send: (route, input) => sendAndCache(route, input, token),
    },
    onItems(items) {
      if (!isCurrent()) return;
      // What left the outbox, from this tab or another, is due in its list.
      const gone = store.get(outboxItemsAtom).filter((before) => !items.some(({ id }) => id === before.id));
      for (const item of gone) void refreshAfter(routeOf(item));
      store.set(storedAtom, { userId: user.id, items });
    },
    onProgress: (id, fraction) => store.set(outboxProgressAtom, (progress) => ({ ...progress, [id]: fraction })),
  });
}

let current: { token: string; outbox: Outbox } | undefined;

/** The outbox of whoever is signed in. */
export function outbox(): Outbox {
  const session = store.get(sessionAtom);
  if (!session) throw new Error("Nobody is signed in.");
  if (current?.token !== session.token) current = { token: session.token, outbox: outboxOf(session) };
  return current.outbox;
}
