/** Returns `[dotted key, text]` pairs. */
export function flattenLocale(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenLocale(value, `${prefix}${key}.`),
  );
}
