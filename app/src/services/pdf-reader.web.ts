import type { PDFPageProxy } from "pdfjs-dist";

/** Where the build puts what pdf.js fetches by address. */
const PARTS = "/assets/pdf/";

/** Opens a PDF with pdf.js, which is large and so loads on first use. Aborting frees the document. */
export async function readPdfPages(uri: string, signal: AbortSignal): Promise<PDFPageProxy[]> {
  const [data, { getDocument, VerbosityLevel }] = await Promise.all([
    fetch(uri).then((response) => response.arrayBuffer()),
    import("pdfjs-dist/legacy/build/pdf.mjs"),
    // Imported like this it announces itself to pdf.js, which then needs no address for it.
    import("pdfjs-dist/legacy/build/pdf.worker.mjs"),
  ]);
  signal.throwIfAborted();
  const loading = getDocument({
    data,
    verbosity: VerbosityLevel.ERRORS,
    isEvalSupported: false,
    useWasm: false,
    wasmUrl: PARTS,
    standardFontDataUrl: PARTS,
  });
  signal.addEventListener("abort", () => void loading.destroy());
  const pdf = await loading.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}
