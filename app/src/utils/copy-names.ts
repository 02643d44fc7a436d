import { MEGABYTE } from "@waidkreis/contracts/rules/limits";
import type { MediaSize } from "@waidkreis/contracts/schemas/media";

/** Thumbnails, whole pictures and PDFs each have this much, so a long scroll pushes no document out. */
const SHELF_BYTES = 200 * MEGABYTE;

/** A file of the server that the device keeps. Its name holds all of this, so no index can fall out of step. */
export interface Copy {
  key: string;
  size: MediaSize;
  mimeType: string;
  bytes: number;
  savedAt: number;
}

export function nameOfCopy({ key, size, bytes, savedAt, mimeType }: Copy): string {
  return [key, size, bytes, savedAt, mimeType.replace("/", ".")].join("_");
}

export function copyNamed(name: string): Copy {
  const [key = "", size, bytes, savedAt, type = ""] = name.split("_");
  return {
    key,
    size: size as MediaSize,
    bytes: Number(bytes),
    savedAt: Number(savedAt),
    mimeType: type.replace(".", "/"),
  };
}

/** The oldest copies of each shelf that is over its size. */
export function surplusCopies(copies: Copy[]): Copy[] {
  const used = { thumbnail: 0, full: 0, pdf: 0 };
  return [...copies]
    .sort((a, b) => b.savedAt - a.savedAt)
    .filter(
      ({ size, mimeType, bytes }) => (used[mimeType === "application/pdf" ? "pdf" : size] += bytes) > SHELF_BYTES,
    );
}
