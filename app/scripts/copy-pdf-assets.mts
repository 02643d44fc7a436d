import { cp } from "node:fs/promises";
import { createRequire } from "node:module";

// Browsers load these by URL: pdf.js, its worker, the JPEG 2000 decoder, and the fonts for symbols in forms.
const ASSET_PATHS = [
  "legacy/build/pdf.min.mjs",
  "legacy/build/pdf.worker.min.mjs",
  "wasm/openjpeg_nowasm_fallback.js",
  "wasm/LICENSE_OPENJPEG",
  "standard_fonts/FoxitDingbats.pfb",
  "standard_fonts/FoxitSymbol.pfb",
  "standard_fonts/LICENSE_FOXIT",
];

const { resolve } = createRequire(import.meta.url);
for (const path of ASSET_PATHS) await cp(resolve(`pdfjs-dist/${path}`), `dist/assets/pdfjs/${path}`);
