/** Exceeds the three lines that a card shows, and bounds the layout cost of a long text. */
const EXCERPT_LENGTH = 400;

/** Returns the start of `text` as a single paragraph. */
export function createExcerpt(text: string): string {
  return text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, " ");
}
