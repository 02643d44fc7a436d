import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import type { MediaSize } from "@waidkreis/contracts/schemas/media";
import { ApiError } from "../api/api-error";
import { download } from "../api/download";
import { copyNamed, nameOfCopy, surplusCopies, type Copy } from "../utils/copy-names";
import type { FileSource } from "./attachment";
import { deviceFolder } from "./device-folder";
import { deleteSharedFile } from "./file-sharing";

export type LocalFile = Omit<FileSource, "name">;
type OnProgress = (fraction: number) => void;

const folder = deviceFolder("copies");
const loading = new Map<string, Promise<LocalFile>>();
const opened = new Map<string, LocalFile>();
let index: Promise<Set<Copy>> | undefined;

function copies(): Promise<Set<Copy>> {
  return (index ??= folder.list().then((names) => new Set(names.map(copyNamed))));
}

async function open(copy: Copy): Promise<LocalFile | undefined> {
  const uri = await folder.uriOf(nameOfCopy(copy));
  if (!uri) return void (await copies()).delete(copy);
  const file = { uri, mimeType: copy.mimeType };
  opened.set(copy.key + copy.size, file);
  return file;
}

async function makeRoom(known: Set<Copy>): Promise<void> {
  const surplus = surplusCopies([...known]);
  for (const copy of surplus) {
    known.delete(copy);
    opened.delete(copy.key + copy.size);
  }
  await folder.drop(surplus.map(nameOfCopy));
}

async function findOrFetch(key: string, size: MediaSize, onProgress?: OnProgress): Promise<LocalFile> {
  const known = await copies();
  const present = [...known].find((copy) => copy.key === key && copy.size === size);
  const found = present && (await open(present));
  if (found) return found;

  const { bytes, mimeType } = await download(mediaRoutes.read, { params: { key }, query: { size } }, { onProgress });
  await makeRoom(known);
  // The copies were wiped meanwhile, and this one must not outlast them.
  if (known !== (await copies())) throw new ApiError({ status: 0, code: "noConnection" });
  const copy = { key, size, mimeType, bytes: bytes.byteLength, savedAt: Date.now() };
  const file = await folder.write(nameOfCopy(copy), bytes, mimeType).then(
    () => open(copy),
    () => undefined,
  );
  if (!file) throw new ApiError({ status: 400, code: "deviceFull" });
  known.add(copy);
  return file;
}

/** A picture or PDF of the server, on the device. It is fetched once, and from then on reads without a connection. */
export function mediaCopy(key: string, size: MediaSize, onProgress?: OnProgress): Promise<LocalFile> {
  const id = key + size;
  const file = loading.get(id) ?? findOrFetch(key, size, onProgress).finally(() => loading.delete(id));
  loading.set(id, file);
  return file;
}

/** At once, so that a picture which scrolls back into view does not flicker. */
export function openedCopy(key: string, size: MediaSize): LocalFile | undefined {
  return opened.get(key + size);
}

/** The keys whose whole file is on the device. */
export async function copiedKeys(): Promise<Set<string>> {
  return new Set([...(await copies())].filter(({ size }) => size === "full").map(({ key }) => key));
}

/** One after the other, which leaves a weak connection to the open screen. */
export async function preloadPictures(keys: string[]): Promise<void> {
  for (const key of keys) await mediaCopy(key, "thumbnail");
}

export async function wipeMediaCopies(): Promise<void> {
  index = Promise.resolve(new Set());
  opened.clear();
  loading.clear();
  await folder.drop(await folder.list());
  deleteSharedFile();
}
