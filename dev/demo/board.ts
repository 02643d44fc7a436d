export async function seedBoard(): Promise<void> {}
