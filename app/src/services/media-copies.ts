export async function wipeMediaCopies(): Promise<void> {}
