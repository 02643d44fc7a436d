import { useCallback, useEffect, useState } from "react";
import type { Read } from "../data/use-read";

export type AsyncValue<Data> = Pick<Read<Data>, "data" | "error" | "refetch">;

/** Calls `load` on mount, for values that do not belong in the query cache. `load` must be referentially stable. */
export function useAsyncValue<Data>(load: () => Promise<Data>): AsyncValue<Data> {
  const [result, setResult] = useState<{ data?: Data; error?: Error }>({});
  const refetch = useCallback(
    () =>
      load().then(
        (data) => setResult({ data }),
        (error: Error) => setResult({ error }),
      ),
    [load],
  );
  useEffect(() => void refetch(), [refetch]);
  return { data: result.data, error: result.error ?? null, refetch };
}
