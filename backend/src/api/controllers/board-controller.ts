export function boardController(): void {}
