import { CONTENT_TYPES, type Accepted } from "@waidkreis/contracts/rules/media";
import { pickFiles, type PickedFile } from "./picked-file";
import type { Source } from "./sources";

/** On a phone the browser's own chooser offers camera and library. */
export async function sourcesFor(): Promise<Source[]> {
  return ["files"];
}

/** A browser delivers no picker result to a reloaded page. */
export async function takePendingFiles(): Promise<PickedFile[]> {
  return [];
}

export function pickFrom(_: Source, { kinds }: Accepted, most: number): Promise<PickedFile[]> {
  return pickFiles(
    kinds.flatMap((kind) => CONTENT_TYPES[kind]),
    most > 1,
  );
}
