import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

/** The text of each page, as an independent reader finds it. */
export async function pdfPages(bytes) {
  const document = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages = [];
  for (let number = 1; number <= document.numPages; number++) {
    const { items } = await (await document.getPage(number)).getTextContent();
    pages.push(items.map((item) => item.str + (item.hasEOL ? "\n" : "")).join(""));
  }
  await document.destroy();
  return pages;
}
