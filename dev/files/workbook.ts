import { zipFile } from "./map-files";

type Cell = string | number | null;

const SPREADSHEET = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

function cellXml(cell: Cell, address: string): string {
  if (cell === null) return "";
  return typeof cell === "number"
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
}

function rowXml(cells: Cell[], index: number): string {
  const content = cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (index + 1)));
  return cells.length > 0 ? `<row r="${index + 1}">${content.join("")}</row>` : "";
}

/** The parts of an .xlsx file that hold its values. A sheet is given as rows, or as their XML. */
export function workbookFile(sheets: Record<string, Cell[][] | string>): Buffer {
  const each = (xml: (name: string, id: number) => string): string =>
    Object.keys(sheets)
      .map((name, index) => xml(name, index + 1))
      .join("");
  const listed = each((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="s${id}"/>`);
  const related = each((_, id) => `<Relationship Id="s${id}" Type="${RELATIONS}/worksheet" Target="sheet${id}.xml"/>`);
  const parts = Object.values(sheets).map((rows, index) => {
    const content = typeof rows === "string" ? rows : rows.map(rowXml).join("");
    return [
      `xl/sheet${index + 1}.xml`,
      `<worksheet xmlns="${SPREADSHEET}"><sheetData>${content}</sheetData></worksheet>`,
    ];
  });
  return zipFile({
    "xl/workbook.xml": `<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONS}"><sheets>${listed}</sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>${related}</Relationships>`,
    ...Object.fromEntries(parts),
  });
}
