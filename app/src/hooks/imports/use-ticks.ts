import { useMemo, useState } from "react";

export interface Offered {
  known: boolean;
}

export interface Ticks {
  isTicked(item: Offered): boolean;
  tick(items: Offered[], ticked: boolean): void;
}

/** Everything new in a preview starts ticked. What the group already has cannot be. */
export function useTicks(): Ticks {
  const [unticked, setUnticked] = useState<ReadonlySet<Offered>>(new Set());
  return useMemo(
    () => ({
      isTicked: (item) => !item.known && !unticked.has(item),
      tick: (items, ticked) =>
        setUnticked((before) => {
          const after = new Set(before);
          for (const item of items) after[ticked ? "delete" : "add"](item);
          return after;
        }),
    }),
    [unticked],
  );
}
