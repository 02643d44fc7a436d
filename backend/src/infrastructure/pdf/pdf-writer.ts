import type { Language } from "@waidkreis/contracts/schemas/common";
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { TDocumentDefinitions } from "pdfmake/interfaces";

export const PDF_COLORS = { ink: "#1c211d", muted: "#565e57", fir: "#24513b", sand: "#efe6d5", rule: "#c9cdc6" };

/** The `layout` of a table: a sand header row and hairlines. Its header cells take the style `tableHead`. */
export const PDF_TABLE = "ruled";

export interface PdfDefinition extends Pick<TDocumentDefinitions, "content" | "pageOrientation"> {
  /** Title and subtitle head the first page, and stand at the foot of each. */
  title: string;
  subtitle: string;
  language: Language;
}

// Laying out a season's list takes seconds, in which the main thread would answer nobody.
async function layOut(definition: PdfDefinition): Promise<Buffer> {
  const workerData = { ...definition, colors: PDF_COLORS, tableLayout: PDF_TABLE };
  const [bytes] = await once(new Worker(new URL("./pdf-worker.js", import.meta.url), { workerData }), "message");
  return Buffer.from(bytes);
}

let previous: Promise<unknown> = Promise.resolve();

/**
 * An A4 document. Its content is plain data, without functions. It may use the styles `heading`, `tableHead` and
 * `note`, and `bold` but no italics. Documents are made one after another, which bounds the memory they take.
 */
export function writePdf(definition: PdfDefinition): Promise<Buffer> {
  const written = previous.then(() => layOut(definition));
  previous = Promise.allSettled([written]);
  return written;
}
