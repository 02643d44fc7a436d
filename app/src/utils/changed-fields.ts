/** Returns the fields of `edited` whose JSON differs from `original`, with all `linkedFields` if one of those does. */
export function pickChangedFields<Fields extends object>(
  original: Record<string, unknown>,
  edited: Fields,
  linkedFields: PropertyKey[] = [],
): Partial<Fields> {
  const entries = Object.entries(edited);
  const changed = entries.filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name]));
  const linked = entries.filter(([name]) => linkedFields.includes(name));
  const hasLinkedChange = changed.some(([name]) => linkedFields.includes(name));
  return Object.fromEntries(hasLinkedChange ? [...changed, ...linked] : changed) as Partial<Fields>;
}
