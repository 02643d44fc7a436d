export function eventController(): void {}
