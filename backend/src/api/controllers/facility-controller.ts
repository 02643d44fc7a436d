export function facilityController(): void {}
