import type { MediaKind } from "../schemas/media";
import { LIMITS, MEGABYTE } from "./limits";

/** What one kind of record takes as its files. */
export interface Accepted {
  kinds: readonly MediaKind[];
  /** For videos, where less is allowed than on a news post. */
  maxSeconds?: number;
  maxBytes?: number;
}

export const PICTURES: Accepted = { kinds: ["image"] };
export const DOCUMENTS: Accepted = { kinds: ["pdf", "image"] };
export const ANY_FILES: Accepted = { kinds: ["image", "video", "pdf"] };
export const REELS: Accepted = { kinds: ["video"], maxSeconds: LIMITS.reelSeconds, maxBytes: LIMITS.reelBytes };

export const CONTENT_TYPES: Record<MediaKind, string[]> = {
  image: ["image/jpeg", "image/png", "image/apng", "image/webp"],
  video: ["video/mp4", "video/x-m4v", "video/quicktime", "video/webm"],
  pdf: ["application/pdf"],
};

export function kindOfType(contentType: string): MediaKind | undefined {
  return ANY_FILES.kinds.find((kind) => CONTENT_TYPES[kind].includes(contentType));
}

export function maxBytesOf(kind: MediaKind, { maxBytes }: Accepted = ANY_FILES): number {
  return kind === "video" ? (maxBytes ?? LIMITS.videoBytes) : LIMITS.fileBytes;
}

export function maxSecondsOf({ maxSeconds }: Accepted): number {
  return maxSeconds ?? LIMITS.videoSeconds;
}

/** What is known of a file so far. */
export interface FileTraits {
  kind: MediaKind;
  sizeBytes?: number;
  seconds?: number | null;
}

interface FileRefusal {
  code: "mediaWrongKind" | "videoTooLong" | "tooLarge";
  details: Record<string, string | number>;
}

/** Why a record cannot take this file, or null if it can. */
export function fileRefusal({ kind, sizeBytes = 0, seconds }: FileTraits, accepted: Accepted): FileRefusal | null {
  if (!accepted.kinds.includes(kind)) return { code: "mediaWrongKind", details: { kinds: accepted.kinds.join(", ") } };
  const maxSeconds = maxSecondsOf(accepted);
  // A camera told to stop at 60 s writes a few frames more, so whole seconds count.
  if (Math.round(seconds ?? 0) > maxSeconds) return { code: "videoTooLong", details: { seconds: maxSeconds } };
  const maxBytes = maxBytesOf(kind, accepted);
  return sizeBytes > maxBytes ? { code: "tooLarge", details: { megabytes: maxBytes / MEGABYTE } } : null;
}
