export async function seedDocuments(): Promise<void> {}
