/** What bounds an import besides the file size and the rows in `LIMITS`. */
export const IMPORT_LIMITS = {
  depth: 64,
  /** Of XML, or lists and objects of JSON. */
  elements: 150_000,
  boundaryPoints: 100_000,
  csvCells: 2_000_000,
  workbookCells: 10_000_000,
} as const;
