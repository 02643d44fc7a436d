export function reservationController(): void {}
