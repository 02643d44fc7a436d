import { IMPORT_LIMITS } from "@waidkreis/contracts/rules/import-limits";
import { LIMITS, MEGABYTE } from "@waidkreis/contracts/rules/limits";
import Papa from "papaparse";
import { Refusal } from "../refusal";
import { textOf, tidy, tidyLines } from "./file-text";
import { columnOf, type Column } from "./table-headings";
import { readWorkbook, type Sheet } from "./workbook-file";
import { isZip } from "./zip-archive";

export interface TableRow {
  /** As a spreadsheet shows it. */
  number: number;
  /** A separator inside a cell has pushed the row's cells under the wrong headings. */
  shifted: boolean;
  /** The first filled cell under a heading of that kind, on one line. */
  text(column: Column): string;
  /** Every line of every cell under such headings, from the left. */
  lines(column: Column): { heading: string; text: string }[];
}

export interface Table {
  rows: TableRow[];
  /** Further sheets that hold such a list. They may well be of former members, so they are only named. */
  otherSheets: string[];
}

interface Header {
  sheet: Sheet;
  index: number;
  headings: string[];
  columns: (Column | undefined)[];
}

// A workbook with a password starts like an old .xls one.
const XLS_OR_PDF = /^(\xd0\xcf\x11\xe0|%PDF)/;
const SEPARATORS = [";", ",", "\t", "|"];
// A closing total or date, such as "Summe: 12" or "Stand: 01.04.2026".
const FOOTER = /^(summe|gesamt(summe)?|anzahl|total|stand|as of)[:\s\d./-]*$/i;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const ROWS_ABOVE_HEADER = 50;
const MOST_COLUMNS = 256;
// Spreadsheets save formatted rows even when they are empty, up to as many as a sheet has.
const MOST_ROWS = 1_048_576;

function cellText(cell: unknown): string {
  // Exports write ="0171…" or '0171… to keep a spreadsheet from taking text for a number.
  const text = tidyLines(cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? "") : String(cell ?? ""))
    .replace(/^=?"([^"]*)"$/, "$1")
    .replace(/^'(?=[\d+])/, "");
  return /^([-–—/?]+|#?n\/?a|#nv|k\. ?a\.|keine?|null)$/i.test(text) ? "" : text.trim();
}

function textsOf(row: unknown[]): string[] {
  return row.slice(0, MOST_COLUMNS).map(cellText);
}

/** The row with the most known headings, which passes over a title and picks a CSV file's separator. */
function bestHeader(sheets: Sheet[], needed: Column[]): Header | undefined {
  const score = ({ columns }: Header): number => new Set(columns.filter(Boolean)).size;
  return sheets
    .flatMap((sheet) =>
      sheet.rows
        .slice(0, ROWS_ABOVE_HEADER + 1)
        .map(textsOf)
        .map((headings, index) => ({ sheet, index, headings, columns: headings.map(columnOf) })),
    )
    .filter(({ columns }) => needed.some((column) => columns.includes(column)))
    .sort((one, other) => score(other) - score(one))[0];
}

function rowsBelow({ sheet, index, headings, columns }: Header): TableRow[] {
  const rows: TableRow[] = [];
  for (const [position, row] of sheet.rows.entries()) {
    const texts = position > index && row.some(Boolean) ? textsOf(row) : [];
    const opening = texts.find((text) => LETTER_OR_DIGIT.test(text));
    // A list laid out for printing repeats its headings on every page.
    if (!opening || FOOTER.test(opening) || texts.every((text, at) => text === headings[at])) continue;
    if (rows.length === LIMITS.importRows) throw new Refusal("importTooManyRows", { limit: LIMITS.importRows });
    rows.push({
      number: position + 1,
      shifted: texts.slice(headings.length).some(Boolean),
      text: (column) => tidy(texts.find((cell, at) => cell && columns[at] === column) ?? ""),
      lines: (column) =>
        texts.flatMap((cell, at) =>
          cell && columns[at] === column
            ? cell.split("\n").map((text) => ({ heading: tidy(headings[at] ?? ""), text }))
            : [],
        ),
    });
  }
  return rows;
}

function parse(text: string, delimiter: string, rows: number): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, preview: rows, newline: "\n", fastMode: false });
}

function csvTable(text: string, needed: Column[]): Table | undefined {
  const openings = SEPARATORS.map((name) => ({
    name,
    rows: parse(text.slice(0, MEGABYTE), name, ROWS_ABOVE_HEADER + 1).data,
  }));
  const header = bestHeader(openings, needed);
  if (!header) return undefined;

  const [separator, limit] = [header.sheet.name, IMPORT_LIMITS.csvCells];
  if (text.split(separator, limit + 1).length > limit) throw new Refusal("importTooManyCells", { limit });
  const { data, errors, meta } = parse(text, separator, MOST_ROWS + 1);
  // An open quote swallows the rows after it.
  if (errors[0]) throw new Refusal("importOpenQuote", { row: (errors[0].row ?? 0) + 1 });
  if (meta.truncated) throw new Refusal("importTooManyRows", { limit: LIMITS.importRows });
  return { rows: rowsBelow({ ...header, sheet: { name: "", rows: data } }), otherSheets: [] };
}

function workbookTable(sheets: Sheet[], needed: Column[]): Table | undefined {
  const [first, ...others] = sheets
    .flatMap((sheet) => bestHeader([sheet], needed) ?? [])
    .filter(({ sheet, index }, _, { length }) => length === 1 || sheet.rows.length > index + 1);
  return first && { rows: rowsBelow(first), otherSheets: others.map(({ sheet }) => tidy(sheet.name)) };
}

/** Reads .xlsx or CSV. Without a heading of one of the `needed` kinds there is no table. */
export async function readTable(bytes: Buffer, needed: Column[]): Promise<Table | undefined> {
  if (isZip(bytes)) return workbookTable(await readWorkbook(bytes), needed);
  if (XLS_OR_PDF.test(bytes.toString("latin1", 0, 4))) throw new Refusal("importNotATable");
  const text = textOf(bytes).replace(/\r\n?/g, "\n");
  // Excel obeys such a first line and does not count it as a row.
  return csvTable(text.replace(/^sep=.\n/i, ""), needed);
}
