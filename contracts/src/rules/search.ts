/** Reduces "Müller", "MUELLER" and "Muller" to one spelling. */
export function foldSpelling(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/ß/g, "ss")
    .replace(/([aou])e+/g, "$1");
}

/** Whether every word of the query occurs in one of the texts. */
export function matchesSearch(query: string, ...texts: string[]): boolean {
  const haystack = foldSpelling(texts.join(" "));
  return foldSpelling(query)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}
