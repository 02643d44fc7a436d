export function importController(): void {}
