import type { MediaSize } from "@waidkreis/contracts/schemas/media";

export function storedName(key: string, size: MediaSize): string {
  return size === "full" ? key : `${key}.thumbnail`;
}
