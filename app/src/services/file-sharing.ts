import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The bytes or text themselves, or a file on the device. */
export type FileContent = ArrayBuffer | string | { uri: string };

const getShareDirectory = (): Directory => new Directory(Paths.cache, "shared");

/** Deletes the copy that sharing leaves in the cache directory. */
export function deleteSharedFile(): void {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

export function hasShareSheet(): boolean {
  return true;
}

/** The receiving app shows the file's name, so shared content is first stored under that name. */
export function prepareSharedFile(name: string): File {
  // Android's sheet closes before the other app has read the file, so it is cleared away on the next call.
  deleteSharedFile();
  const directory = getShareDirectory();
  directory.create();
  return new File(directory, name);
}

export function openShareSheet(file: File, mimeType: string): Promise<void> {
  return shareAsync(file.uri, { mimeType, dialogTitle: file.name });
}

export async function handOver(content: FileContent, name: string, mimeType: string): Promise<void> {
  const file = prepareSharedFile(name);
  if (typeof content === "string") file.write(content);
  else if ("uri" in content) await new File(content.uri).copy(file);
  else file.write(new Uint8Array(content));
  await openShareSheet(file, mimeType);
}
