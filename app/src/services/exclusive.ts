const held = new Set<string>();

/** Runs the work unless that name is held, here or in another browser tab. Then it yields undefined. */
export async function exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result | undefined> {
  if (held.has(name)) return undefined;
  held.add(name);
  try {
    const acrossTabs: LockManager | undefined = globalThis.navigator?.locks;
    return await (acrossTabs
      ? acrossTabs.request(name, { ifAvailable: true }, (lock) => (lock ? work() : undefined))
      : work());
  } finally {
    held.delete(name);
  }
}
