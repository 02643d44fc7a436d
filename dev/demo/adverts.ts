export async function seedAdverts(): Promise<void> {}
