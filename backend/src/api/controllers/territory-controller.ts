export function territoryController(): void {}
