import { getDocumentAsync } from "expo-document-picker";
import type { FileSource } from "../attachment";

export interface PickedFile extends FileSource {
  sizeBytes?: number;
}

/** Opens the system's file chooser. Cancelling yields no file. */
export async function pickFiles(types: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size }) => ({
    uri,
    // Apple's file systems store an umlaut as two characters.
    name: name.normalize(),
    mimeType: mimeType || "application/octet-stream",
    sizeBytes: size,
  }));
}
