export function noticeController(): void {}
