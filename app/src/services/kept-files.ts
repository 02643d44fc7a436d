import { Directory, File, Paths } from "expo-file-system";
import { newKeptFile, type FileSource, type KeptFile } from "./attachment";

function folder(): Directory {
  const directory = new Directory(Paths.document, "outbox");
  directory.create({ idempotent: true });
  return directory;
}

export async function keepFile(source: FileSource): Promise<KeptFile> {
  const kept = newKeptFile(source);
  await new File(source.uri).copy(new File(folder(), kept.storedAs));
  return kept;
}

/** Undefined if the file is gone. */
export async function keptFileUri({ storedAs }: KeptFile): Promise<string | undefined> {
  const file = new File(folder(), storedAs);
  return file.exists ? file.uri : undefined;
}

/** False if the file is gone. */
export async function appendKeptFile(form: FormData, field: string, kept: KeptFile): Promise<boolean> {
  const uri = await keptFileUri(kept);
  // React Native streams a part that is described this way from disk.
  if (uri) form.append(field, { uri, name: kept.storedAs, type: kept.mimeType } as unknown as Blob);
  return Boolean(uri);
}

export async function listKeptFiles(): Promise<string[]> {
  return folder()
    .list()
    .map(({ name }) => name);
}

export async function dropKeptFiles(storedNames: string[]): Promise<void> {
  for (const name of storedNames) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  }
}
