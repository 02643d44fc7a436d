export function harvestController(): void {}
