import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { iso, millis } from "@waidkreis/contracts/rules/time";

/** A row's place in a list that is sorted by (`rank`, `at`, `id`), descending. `rank` is a digit, such as 1 for pinned. */
export interface Position {
  rank?: number;
  at: string;
  id: string;
}

export const PAGE_FETCH = LIMITS.pageSize + 1;

const BEFORE_FIRST: Required<Position> = {
  rank: 9,
  at: "9999-01-01T00:00:00.000Z",
  id: "ffffffff-ffff-ffff-ffff-ffffffffffff",
};

export function writeCursor({ rank = 0, at, id }: Position): string {
  return `${rank}_${millis(at)}_${id}`;
}

/** Without a cursor this is a place above every row, so that one statement serves all pages. */
export function readCursor(cursor: string | undefined): Required<Position> {
  if (!cursor) return BEFORE_FIRST;
  const [rank, at, id = ""] = cursor.split("_");
  return { rank: Number(rank), at: iso(Number(at)), id };
}
