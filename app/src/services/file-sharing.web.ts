import { MINUTE_MS } from "@waidkreis/contracts/rules/time";
import type { FileContent } from "./file-sharing";

function save(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}

/** Browsers share from memory, so there is no copy to delete. */
export function deleteSharedFile(): void {}

export function hasShareSheet(): boolean {
  return "canShare" in navigator && matchMedia("(pointer: coarse)").matches;
}

/** A phone's browser opens the share sheet. At a desk, and where the sheet is refused, the file is downloaded. */
export async function handOver(content: FileContent, name: string, type: string): Promise<void> {
  const part = typeof content === "object" && "uri" in content ? await (await fetch(content.uri)).blob() : content;
  const file = new File([part], name, { type });
  const shared = { files: [file] };
  // Calendar apps open a download, but are not in the sheet.
  if (type.startsWith("text/calendar") || !hasShareSheet() || !navigator.canShare(shared)) return save(file);
  await navigator.share(shared).catch((error: Error) => error.name === "AbortError" || save(file));
}
