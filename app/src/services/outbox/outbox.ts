import { ApiError, isRefusal } from "../../api/api-error";
import { exclusively } from "../exclusive";
import { deliver, type Transport } from "./deliver";
import { waitsForEarlier, type NewOutboxItem, type OutboxItem } from "./outbox-item";
import type { OutboxStorage } from "./outbox-storage";

export type Outcome = { state: "sent"; answer: unknown } | { state: "waiting" } | { state: "refused"; error: ApiError };

export interface Outbox {
  /** Resolves once the item is stored. One with the same id is replaced. */
  put(item: NewOutboxItem): Promise<void>;
  /** Tries one item now, whether it is due, waiting or refused. */
  send(id: string): Promise<Outcome>;
  /** Tries all that is due, or with `everything` all that waits. */
  flush(everything?: boolean): Promise<void>;
  /** Keeps the item from being sent until the returned function is called. */
  hold(id: string): () => Promise<unknown>;
  /** Returns the removed item, or undefined if it has been sent meanwhile. */
  discard(id: string, keepFiles?: boolean): Promise<OutboxItem | undefined>;
  /** Reads the storage again and reports what it holds. */
  reload(): Promise<OutboxItem[]>;
}

interface OutboxParts {
  storage: OutboxStorage;
  transport: Transport;
  onItems(items: OutboxItem[]): void;
  /** Undefined when sending has ended. */
  onProgress(id: string, fraction: number | undefined): void;
}

const WAITING: Outcome = { state: "waiting" };
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 300_000;

export function createOutbox({ storage, transport, onItems, onProgress }: OutboxParts): Outbox {
  const running = new Map<string, { outcome: Promise<Outcome>; abort(): void }>();
  const busyLanes = new Set<string>();

  async function reload(): Promise<OutboxItem[]> {
    const items = await storage.list();
    onItems(items);
    return items;
  }

  async function change(id: string, changes: Partial<OutboxItem>): Promise<boolean> {
    const item = await storage.find(id);
    if (item) await storage.save({ ...item, ...changes });
    return Boolean(item);
  }

  async function settle(item: OutboxItem, error: unknown): Promise<Outcome> {
    // After a 401 the item waits for its author's next sign-in.
    if (isRefusal(error) && error.status !== 401) {
      const { status, code, fields, details } = error;
      await change(item.id, { refusal: { status, code, fields, details }, fateUnknown: false });
      return { state: "refused", error };
    }
    const pause = Math.min(FIRST_RETRY_MS * 2 ** item.failures, LONGEST_RETRY_MS);
    await change(item.id, { refusal: undefined, failures: item.failures + 1, retryAt: Date.now() + pause });
    return WAITING;
  }

  async function attempt(id: string, signal: AbortSignal): Promise<Outcome> {
    const items = await storage.list();
    const item = items.find((candidate) => candidate.id === id);
    if (!item) return { state: "sent", answer: undefined };
    if (waitsForEarlier(item, items)) return WAITING;

    async function note(changes: Partial<OutboxItem>): Promise<void> {
      if (signal.aborted || !(await change(id, changes))) throw new Error("The item was discarded.");
    }
    onProgress(id, 0);
    try {
      const answer = await deliver(item, {
        transport,
        note,
        signal,
        onProgress: (fraction) => onProgress(id, fraction),
      });
      await storage.remove(item);
      return { state: "sent", answer };
    } catch (error) {
      return await settle(item, error);
    } finally {
      await reload();
      onProgress(id, undefined);
    }
  }

  /** The probe can last a whole timeout, so it runs before the item is locked and read: the user may edit it meanwhile. */
  async function probeAndAttempt(id: string, signal: AbortSignal): Promise<Outcome> {
    if (!(await transport.reachable())) return WAITING;
    return (await exclusively(id, () => attempt(id, signal))) ?? WAITING;
  }

  function send(id: string): Promise<Outcome> {
    const underWay = running.get(id);
    if (underWay) return underWay.outcome;
    const controller = new AbortController();
    const outcome = probeAndAttempt(id, controller.signal).finally(() => running.delete(id));
    running.set(id, { outcome, abort: () => controller.abort() });
    return outcome;
  }

  // Each lane sends on its own, so that no report waits behind a photo or a video.
  function laneOf({ attachments }: OutboxItem): string {
    if (attachments.length === 0) return "text";
    return attachments.some(({ kind }) => kind === "video") ? "video" : "files";
  }

  async function drain(lane: string, everything: boolean): Promise<void> {
    if (busyLanes.has(lane)) return;
    busyLanes.add(lane);
    try {
      for (const { id } of await storage.list()) {
        const item = await storage.find(id);
        if (item && laneOf(item) === lane && !item.refusal && (everything || item.retryAt <= Date.now()))
          await send(id);
      }
    } finally {
      busyLanes.delete(lane);
    }
  }

  return {
    send,
    reload,
    async put(fresh) {
      const items = await storage.list();
      const replaced = items.find(({ id }) => id === fresh.id);
      const queuedAt = replaced?.queuedAt ?? Math.max(Date.now(), (items.at(-1)?.queuedAt ?? 0) + 1);
      const item: OutboxItem = {
        ...fresh,
        version: 1,
        queuedAt,
        uploaded: replaced?.uploaded ?? {},
        failures: 0,
        retryAt: 0,
        fateUnknown: false,
      };
      await storage.save(item).catch(() => Promise.reject(new ApiError({ status: 413, code: "deviceFull" })));
      await reload();
    },
    async flush(everything = false) {
      await Promise.all(["text", "files", "video"].map((lane) => drain(lane, everything)));
    },
    hold(id) {
      let release = (): void => undefined;
      const released = new Promise<void>((resolve) => (release = resolve));
      const held = exclusively(id, () => released);
      return () => {
        release();
        return held;
      };
    },
    async discard(id, keepFiles) {
      running.get(id)?.abort();
      await running.get(id)?.outcome;
      const item = await storage.find(id);
      if (item) await storage.remove(item, keepFiles);
      await reload();
      return item;
    },
  };
}
