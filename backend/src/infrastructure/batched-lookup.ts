import DataLoader from "dataloader";
import type { Database } from "./database";

/**
 * Coalesces the lookups of one event-loop iteration into a single `loadByKeys` call. Nothing is cached: each result
 * comes from a query that started after its lookup was requested.
 */
export function createBatchedLookup<Value>(
  loadByKeys: (db: Database, keys: readonly string[]) => Promise<Map<string, Value>>,
): (db: Database, key: string) => Promise<Value | undefined> {
  const loaders = new WeakMap<Database, DataLoader<string, Value | undefined>>();

  function createLoader(db: Database): DataLoader<string, Value | undefined> {
    const loader = new DataLoader(
      async (keys: readonly string[]) => {
        const valuesByKey = await loadByKeys(db, keys);
        return keys.map((key) => valuesByKey.get(key));
      },
      { cache: false, batchScheduleFn: setImmediate },
    );
    loaders.set(db, loader);
    return loader;
  }

  return (db, key) => (loaders.get(db) ?? createLoader(db)).load(key);
}
