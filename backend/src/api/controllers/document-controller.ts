export function documentController(): void {}
