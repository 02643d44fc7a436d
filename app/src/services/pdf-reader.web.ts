import type * as PdfJs from "pdfjs-dist";

/** Mirrors the layout of the pdfjs-dist package. */
const ASSETS_URL = "/assets/pdfjs";

/** Opens a PDF with pdf.js, which is large and so loads on first use. Aborting frees the document and its worker. */
export async function readPdfPages(uri: string, signal: AbortSignal): Promise<PdfJs.PDFPageProxy[]> {
  const [data, { getDocument, GlobalWorkerOptions, VerbosityLevel }] = await Promise.all([
    fetch(uri).then((response) => response.arrayBuffer()),
    import(/* @metro-ignore */ `${ASSETS_URL}/legacy/build/pdf.min.mjs`) as Promise<typeof PdfJs>,
  ]);
  signal.throwIfAborted();
  GlobalWorkerOptions.workerSrc = `${ASSETS_URL}/legacy/build/pdf.worker.min.mjs`;
  const loading = getDocument({
    data,
    verbosity: VerbosityLevel.ERRORS,
    isEvalSupported: false,
    useWasm: false,
    wasmUrl: `${ASSETS_URL}/wasm/`,
    standardFontDataUrl: `${ASSETS_URL}/standard_fonts/`,
  });
  signal.addEventListener("abort", () => void loading.destroy());
  const pdf = await loading.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}
