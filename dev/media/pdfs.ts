import { PDF_TABLE, writePdf } from "@waidkreis/backend/src/infrastructure/pdf/pdf-writer";

/** A paragraph, a heading, or a table whose first row is its header. */
export type Block = string | { heading: string } | string[][];

/** A real A4 PDF. */
export function drawPdf(title: string, blocks: Block[] = [title], subtitle = "Hegering Eichengrund"): Promise<Buffer> {
  const content = blocks.map((block) => {
    if (typeof block === "string") return { text: block, fontSize: 11, lineHeight: 1.25, marginBottom: 8 };
    if ("heading" in block) return { text: block.heading, style: "heading" };
    const [header = [], ...rows] = block;
    const body = [header.map((text) => ({ text, style: "tableHead" })), ...rows.map((row) => [...row])];
    const table = { headerRows: 1, widths: header.map(() => "*"), body };
    return { table, layout: PDF_TABLE, fontSize: 11, marginBottom: 10 };
  });
  return writePdf({ title, subtitle, language: "de", content });
}
