const BATCH_SIZE = 250;

/** Building one INSERT for thousands of rows blocks the event loop, so bulk inserts run a statement per batch. */
export function splitIntoBatches<Row>(rows: Row[]): Row[][] {
  const batchCount = Math.ceil(rows.length / BATCH_SIZE);
  return Array.from({ length: batchCount }, (_, index) => rows.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE));
}
