import type { ByteRange } from "../infrastructure/files/file-store";

/** The part that a Range header asks for. Anything but one well-formed range gets the whole file, as HTTP allows. */
export function byteRange(header: string | undefined, size: number): ByteRange | "whole" | "outside" {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/.exec(header ?? "") ?? [];
  if ((!first && !last) || (first && last && Number(first) > Number(last))) return "whole";
  const start = first ? Number(first) : Math.max(0, size - Number(last));
  const end = first && last ? Math.min(Number(last), size - 1) : size - 1;
  return start < size ? { start, end } : "outside";
}
