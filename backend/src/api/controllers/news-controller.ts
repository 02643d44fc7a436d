export function newsController(): void {}
