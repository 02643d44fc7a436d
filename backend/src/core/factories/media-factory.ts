import type { MediaFacts } from "@waidkreis/contracts/schemas/media";
import type { MediaRow } from "../../infrastructure/schema/media";

export function factsOf({ key, kind, contentType, sizeBytes, width, height, seconds }: MediaRow): MediaFacts {
  return { key, kind, contentType, sizeBytes, width, height, seconds };
}
