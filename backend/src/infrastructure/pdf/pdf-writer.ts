import type { Language } from "@waidkreis/contracts/schemas/common";
import { createRequire } from "node:module";
import type { CustomTableLayout, TDocumentDefinitions } from "pdfmake/interfaces";

export const PDF_COLORS = { ink: "#1c211d", muted: "#565e57", fir: "#24513b", sand: "#efe6d5", rule: "#c9cdc6" };

/** The `layout` of a table: a sand header row and hairlines. Its header cells take the style `tableHead`. */
export const PDF_TABLE: CustomTableLayout = {
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  hLineColor: () => PDF_COLORS.rule,
  vLineWidth: () => 0,
  fillColor: (row, { table }) => (row < (table.headerRows ?? 0) ? PDF_COLORS.sand : null),
  paddingTop: () => 3,
  paddingBottom: () => 3,
};

export interface PdfDefinition extends Pick<TDocumentDefinitions, "content" | "pageOrientation"> {
  /** Title and subtitle head the first page, and stand at the foot of each. */
  title: string;
  subtitle: string;
  language: Language;
}

const PAGE_WORDS = { de: ["Seite", "von"], en: ["Page", "of"] };

/** An A4 document. Its content may use the styles `heading`, `tableHead` and `note`, and `bold` but no italics. */
export async function writePdf({ title, subtitle, content, ...page }: PdfDefinition): Promise<Buffer> {
  // Loaded on first use: it is large, and most processes never print.
  const { default: pdfmake } = await import("pdfmake");
  const { resolve } = createRequire(import.meta.url);
  const font = {
    normal: resolve("pdfmake/fonts/Roboto/Roboto-Regular.ttf"),
    bold: resolve("pdfmake/fonts/Roboto/Roboto-Medium.ttf"),
  };
  pdfmake.setFonts({ Roboto: font });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => Object.values(font).includes(path));
  const [pageWord, ofWord] = PAGE_WORDS[page.language];

  return pdfmake
    .createPdf({
      ...page,
      info: { title, subject: subtitle, creator: "Waidkreis" },
      pageSize: "A4",
      pageMargins: [40, 40, 40, 48],
      defaultStyle: { fontSize: 9, color: PDF_COLORS.ink },
      styles: {
        heading: { fontSize: 12, bold: true, color: PDF_COLORS.fir, margin: [0, 14, 0, 6] },
        tableHead: { bold: true },
        note: { fontSize: 8, color: PDF_COLORS.muted },
      },
      content: [
        { text: title, fontSize: 18, bold: true, color: PDF_COLORS.fir },
        { text: subtitle, fontSize: 11, color: PDF_COLORS.muted, margin: [0, 2, 0, 12] },
        content,
      ],
      footer: (current, count) => ({
        style: "note",
        margin: [40, 14, 40, 0],
        columns: [
          `${title} · ${subtitle}`,
          { text: `${pageWord} ${current} ${ofWord} ${count}`, width: 80, alignment: "right" },
        ],
      }),
    })
    .getBuffer();
}
