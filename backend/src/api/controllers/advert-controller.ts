export function advertController(): void {}
