export function mediaController(): void {}
