import { createStore, delMany, get, keys, set } from "idb-keyval";
import { newKeptFile, type FileSource, type KeptFile } from "./attachment";

const files = createStore("waidkreis-outbox", "files");
const objectUrls = new Map<string, string>();

export async function keepFile(source: FileSource): Promise<KeptFile> {
  const kept = newKeptFile(source);
  await set(kept.storedAs, await (await fetch(source.uri)).blob(), files);
  return kept;
}

export async function keptFileUri({ storedAs }: KeptFile): Promise<string | undefined> {
  const blob = objectUrls.has(storedAs) ? undefined : await get<Blob>(storedAs, files);
  if (blob) objectUrls.set(storedAs, URL.createObjectURL(blob));
  return objectUrls.get(storedAs);
}

export async function appendKeptFile(form: FormData, field: string, { storedAs }: KeptFile): Promise<boolean> {
  const blob = await get<Blob>(storedAs, files);
  if (blob) form.append(field, blob, storedAs);
  return Boolean(blob);
}

export function listKeptFiles(): Promise<string[]> {
  return keys<string>(files);
}

export function dropKeptFiles(storedNames: string[]): Promise<void> {
  for (const name of storedNames) {
    URL.revokeObjectURL(objectUrls.get(name) ?? "");
    objectUrls.delete(name);
  }
  return delMany(storedNames, files);
}
