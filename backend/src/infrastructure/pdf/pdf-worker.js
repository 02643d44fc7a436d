// Plain JavaScript, so that a worker thread can run it from the source as well as from the build.
import { createRequire } from "node:module";
import { parentPort } from "node:worker_threads";
import pdfmake from "pdfmake";

const PAGE_WORDS = { de: ["Seite", "von"], en: ["Page", "of"] };
const { resolve } = createRequire(import.meta.url);
const font = {
  normal: resolve("pdfmake/fonts/Roboto/Roboto-Regular.ttf"),
  bold: resolve("pdfmake/fonts/Roboto/Roboto-Medium.ttf"),
};

pdfmake.setFonts({ Roboto: font });
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy((path) => Object.values(font).includes(path));

function renderPdf({ colors, tableLayout, title, subtitle, content, ...page }) {
  const [pageWord, ofWord] = PAGE_WORDS[page.language];
  pdfmake.setTableLayouts({
    [tableLayout]: {
      hLineWidth: (line) => (line === 0 ? 0 : 0.5),
      hLineColor: () => colors.rule,
      vLineWidth: () => 0,
      fillColor: (row, { table }) => (row < table.headerRows ? colors.sand : null),
      paddingTop: () => 3,
      paddingBottom: () => 3,
    },
  });

  const document = pdfmake.createPdf({
    ...page,
    info: { title, subject: subtitle, creator: "Waidkreis" },
    pageSize: "A4",
    pageMargins: [40, 40, 40, 48],
    defaultStyle: { fontSize: 9, color: colors.ink },
    styles: {
      heading: { fontSize: 12, bold: true, color: colors.fir, margin: [0, 14, 0, 6] },
      tableHead: { bold: true },
      note: { fontSize: 8, color: colors.muted },
    },
    content: [
      { text: title, fontSize: 18, bold: true, color: colors.fir },
      { text: subtitle, fontSize: 11, color: colors.muted, margin: [0, 2, 0, 12] },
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
  });
  return document.getBuffer();
}

parentPort.on("message", async (definition) => parentPort.postMessage(await renderPdf(definition)));
