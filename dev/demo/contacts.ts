export async function seedContacts(): Promise<void> {}
