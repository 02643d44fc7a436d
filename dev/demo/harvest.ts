export async function seedHarvest(): Promise<void> {}
