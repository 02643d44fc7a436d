import { cp } from "node:fs/promises";
import { createRequire } from "node:module";
import { basename } from "node:path";

// pdf.js fetches these by address: the decoder for scans in JPEG 2000, and the ticks and symbols of forms.
const PARTS = [
  "wasm/openjpeg_nowasm_fallback.js",
  "wasm/LICENSE_OPENJPEG",
  "standard_fonts/FoxitDingbats.pfb",
  "standard_fonts/FoxitSymbol.pfb",
  "standard_fonts/LICENSE_FOXIT",
];

const { resolve } = createRequire(import.meta.url);
for (const part of PARTS) await cp(resolve(`pdfjs-dist/${part}`), `dist/assets/pdf/${basename(part)}`);
