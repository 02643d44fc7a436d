export function moderationController(): void {}
