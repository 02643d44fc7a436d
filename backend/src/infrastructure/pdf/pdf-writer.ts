import type { Language } from "@waidkreis/contracts/schemas/common";
import type { TDocumentDefinitions } from "pdfmake/interfaces";
import { createTaskWorker } from "../task-worker";

export const PDF_COLORS = { ink: "#1c211d", muted: "#565e57", fir: "#24513b", sand: "#efe6d5", rule: "#c9cdc6" };

/** The `layout` of a table: a sand header row and hairlines. Its header cells take the style `tableHead`. */
export const PDF_TABLE = "ruled";

export interface PdfDefinition extends Pick<TDocumentDefinitions, "content" | "pageOrientation"> {
  /** Title and subtitle head the first page, and stand at the foot of each. */
  title: string;
  subtitle: string;
  language: Language;
}

type PdfTask = PdfDefinition & { colors: typeof PDF_COLORS; tableLayout: string };

// Laying out a season's list takes seconds of CPU time.
const pdfWorker = createTaskWorker<PdfTask, Uint8Array>(new URL("./pdf-worker.js", import.meta.url));

/**
 * An A4 document. Its content is plain data, without functions. It may use the styles `heading`, `tableHead` and
 * `note`, and `bold` but no italics.
 */
export async function writePdf(definition: PdfDefinition): Promise<Buffer> {
  return Buffer.from(await pdfWorker.run({ ...definition, colors: PDF_COLORS, tableLayout: PDF_TABLE }));
}
