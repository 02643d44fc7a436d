export function contactController(): void {}
