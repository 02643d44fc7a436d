export async function seedMap(): Promise<void> {}
