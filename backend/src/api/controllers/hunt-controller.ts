export function huntController(): void {}
