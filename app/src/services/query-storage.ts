import { hashKey, type QueryKey } from "@tanstack/react-query";
import { isRefusal } from "../api/api-error";
import { queryClient, type Pages, type Tagged } from "../api/queries";
import { readAllStored, removeAllStored, writeStored } from "./storage";

interface StoredQuery {
  queryKey: QueryKey;
  data: Tagged | Pages;
  updatedAt: number;
}

const PREFIX = "cache:";
/** Raise it when an answer changes shape: older caches are then dropped and fetched anew. */
const CACHE_VERSION = 1;
const KEPT_PAGES = 5;
// In characters. Browsers hold 5 million and Android 6, and the outbox needs its share.
// Android cannot read a value over 2 MB.
const BUDGET = 3_500_000;
const LARGEST = 1_800_000;

function isSingleRecord(queryKey: QueryKey): boolean {
  return String(queryKey[1]).endsWith("/:id");
}

function firstPages(data: StoredQuery["data"]): StoredQuery["data"] {
  return "pages" in data
    ? { pages: data.pages.slice(0, KEPT_PAGES), pageParams: data.pageParams.slice(0, KEPT_PAGES) }
    : data;
}

let stopStoring: (() => void) | undefined;

/** Loads this user's stored answers into the query cache, and from then on stores each new one under its own key. */
export async function openQueryStorage(userId: string): Promise<void> {
  closeQueryStorage();
  const prefix = `${PREFIX}${CACHE_VERSION}:${userId}:`;
  // In order of last use.
  const sizes = new Map<string, { size: number; single: boolean }>();

  function note(entry: StoredQuery): { key: string; size: number } {
    const key = prefix + hashKey(entry.queryKey);
    const size = JSON.stringify(entry).length;
    sizes.delete(key);
    sizes.set(key, { size, single: isSingleRecord(entry.queryKey) });
    return { key, size };
  }

  function drop(key: string): Promise<void> {
    sizes.delete(key);
    return writeStored(key, undefined);
  }

  function keep(entry: StoredQuery): Promise<unknown> {
    const { key, size } = note(entry);
    if (size > LARGEST) return drop(key);
    let total = [...sizes.values()].reduce((sum, stored) => sum + stored.size, 0);
    // Single records go first: their lists hold them too.
    const spare = [...sizes]
      .filter(([other]) => other !== key)
      .sort(([, a], [, b]) => Number(b.single) - Number(a.single));
    const writes: Promise<void>[] = [];
    for (const [other, stored] of spare) {
      if (total <= BUDGET) break;
      total -= stored.size;
      writes.push(drop(other));
    }
    return Promise.all([...writes, writeStored(key, entry)]);
  }

  const entries = await readAllStored<StoredQuery>(prefix).catch(() => []);
  if (entries.length === 0) await removeAllStored(PREFIX);
  for (const entry of entries.sort((a, b) => a.updatedAt - b.updatedAt)) {
    note(entry);
    queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
  }

  stopStoring?.();
  stopStoring = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    const { queryKey, state } = event.query;
    if (event.action.type === "success") {
      // A full disk costs only the offline copy.
      keep({ queryKey, data: firstPages(state.data), updatedAt: state.dataUpdatedAt }).catch(() => undefined);
    } else if (event.action.type === "error" && isRefusal(state.error)) {
      void drop(prefix + hashKey(queryKey));
    }
  });
}

export function closeQueryStorage(): void {
  stopStoring?.();
  queryClient.clear();
}

export function wipeQueryStorage(): Promise<void> {
  closeQueryStorage();
  return removeAllStored(PREFIX);
}
