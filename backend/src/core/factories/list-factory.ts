import { LIMITS } from "@waidkreis/contracts/rules/limits";
import type { List } from "@waidkreis/contracts/schemas/common";
import { writeCursor, type Position } from "../../infrastructure/repositories/paging";

export function wholeList<Item>(items: Item[]): List<Item> {
  return { items, nextCursor: null };
}

/** Takes up to `PAGE_FETCH` rows. The one past the page only shows that there is more. */
export function pageOf<Item>(rows: Item[], positionOf: (last: Item) => Position): List<Item> {
  const items = rows.slice(0, LIMITS.pageSize);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > items.length ? writeCursor(positionOf(last)) : null };
}
