import { IMPORT_LIMITS } from "@waidkreis/contracts/rules/import-limits";
import { zipSync } from "fflate";
import readExcelFile from "read-excel-file/universal";
import { Refusal } from "../refusal";
import { surveyXml } from "./xml-survey";
import { unpack } from "./zip-archive";

export interface Sheet {
  name: string;
  /** Empty rows are kept, so that a row's place gives its number. */
  rows: unknown[][];
}

function columnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + Math.abs(letter.charCodeAt(0) - 64), 0);
}

/** The reader fills in every cell above and left of the last one, so a tiny file can stand for billions of them. */
function refuseSprawl(parts: Iterable<Buffer>): void {
  let sheets = 0;
  let largest = 0;
  for (const part of parts) {
    let [nodes, styledRows, rows, columns] = [0, 0, 0, 0];
    let cell = "";
    surveyXml(part.toString(), (name, { r: address = "" }) => {
      if (name === "sheet") sheets++;
      if (name === "row") styledRows = Math.max(styledRows + 1, Number(address) || 0);
      if (name === "c") {
        cell = address;
        styledRows = Math.max(styledRows, Number(cell.replace(/^\D*/, "")) || 0);
      }
      if (name === "v" || name === "is") {
        rows = styledRows;
        columns = Math.max(columns, columnNumber(cell.slice(0, 8).replace(/\d.*/s, "")));
      }
      largest = Math.max(largest, ++nodes, styledRows, rows * columns);
      if (largest * Math.max(1, sheets) > IMPORT_LIMITS.workbookCells)
        throw new Refusal("importTooManyCells", { limit: IMPORT_LIMITS.workbookCells });
    });
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const parts = unpack(bytes, /^xl\/.*\.xml(\.rels)?$/);
  if (!parts.has("xl/workbook.xml")) throw new Refusal("importNotATable");
  refuseSprawl(parts.values());
  try {
    // Packed anew, so that the reader sees only what was measured.
    const sheets = await readExcelFile(new Blob([zipSync(Object.fromEntries(parts), { level: 0 })]));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch {
    throw new Refusal("importDamaged");
  }
}
