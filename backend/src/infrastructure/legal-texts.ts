import type { Language } from "@waidkreis/contracts/schemas/common";
import type { LegalPage, LegalText } from "@waidkreis/contracts/schemas/operations";
import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";

/** Reads the operator's file: paragraphs between empty lines, and headings after "#". Only the German one is required. */
export async function readLegalText(folder: string, page: LegalPage, language: Language): Promise<LegalText> {
  const fileIn = (wanted: Language): string => join(folder, `${page}.${wanted}.md`);
  const content = await readFile(fileIn(existsSync(fileIn(language)) ? language : "de"), "utf8");
  const paragraphs = content
    .trim()
    .replaceAll("\r", "")
    .replace(/^#.*$/gm, "\n$&\n")
    .split(/\n\s*\n/);
  return {
    blocks: paragraphs.map((block) => ({ heading: /^\s*#/.test(block), text: block.replace(/^\s*#*/, "").trim() })),
  };
}
