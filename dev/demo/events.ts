export async function seedEvents(): Promise<void> {}
