import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { List } from "@waidkreis/contracts/schemas/common";

/** Matches the format of `pageQuery`. The sort keys are zero because the `id` alone locates an in-memory row. */
function createCursor({ id }: { id: string }): string {
  return `0_0_${id}`;
}

/** Returns the page of `items` that follows `cursor`. */
export function getPage<Item extends { id: string }>(items: Item[], cursor: unknown): List<Item> {
  const startIndex = items.findIndex((item) => createCursor(item) === cursor) + 1;
  const pageItems = items.slice(startIndex, startIndex + LIMITS.pageSize);
  const lastItem = pageItems.at(-1);
  return { items: pageItems, nextCursor: lastItem && lastItem !== items.at(-1) ? createCursor(lastItem) : null };
}
