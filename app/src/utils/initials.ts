/** Matches an abbreviation of two or more letters, such as "Dr." or "jun.", but not an initial such as "H.". */
const TITLE_PATTERN = /^\p{L}{2,}\./u;

/** Returns the first letters of the first and the last word of `name`, without titles. */
export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => !TITLE_PATTERN.test(word));
  const [first, ...others] = words.flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return [first, others.at(-1)].join("").toUpperCase();
}
