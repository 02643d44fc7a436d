import { postKind, type PostKind } from "@waidkreis/contracts/schemas/board";
import { experience } from "./experience";
import { sale, wanted } from "./goods";
import type { Kind } from "./kind";
import { opportunity } from "./opportunity";
import { reel } from "./reel";
import { sighting } from "./sighting";
import { venison } from "./venison";

export const KINDS: Record<PostKind, Kind> = { sighting, experience, sale, wanted, venison, opportunity, reel };

/** Reads the kind from a URL. */
export function kindOf(param: string | undefined): PostKind {
  return postKind.safeParse(param).data ?? "sighting";
}
