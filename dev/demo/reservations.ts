export async function seedReservations(): Promise<void> {}
