import { Refusal } from "../refusal";

const utf8 = new TextDecoder("utf-8", { fatal: true });

/** Any other encoding is refused, since a guess could garble umlauts unnoticed. */
export function textOf(bytes: Uint8Array): string {
  try {
    return utf8.decode(bytes);
  } catch {
    throw new Refusal("importNotUtf8");
  }
}

/** A name or cell on one line, without the invisible characters that copying and pasting leaves. */
export function tidy(text: string): string {
  return text
    .normalize("NFC")
    .replace(/(?!\p{Join_Control})[\p{Cf}\p{Cs}]/gu, "")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** The same for a text that keeps its lines. */
export function tidyLines(text: string): string {
  return text
    .split(/[\r\n]+/)
    .map(tidy)
    .filter(Boolean)
    .join("\n");
}
