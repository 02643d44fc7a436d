import { Directory, File, Paths } from "expo-file-system";

/** Files in the app's own storage, where the system does not purge them. */
export interface DeviceFolder {
  copyIn(name: string, sourceUri: string): Promise<void>;
  write(name: string, bytes: ArrayBuffer, mimeType: string): Promise<void>;
  /** Undefined if the file is gone. */
  uriOf(name: string): Promise<string | undefined>;
  list(): Promise<string[]>;
  drop(names: string[]): Promise<void>;
}

export function deviceFolder(folderName: string): DeviceFolder {
  function folder(): Directory {
    const directory = new Directory(Paths.document, folderName);
    directory.create({ idempotent: true });
    return directory;
  }
  const file = (name: string): File => new File(folder(), name);

  return {
    copyIn: async (name, sourceUri) => new File(sourceUri).copy(file(name)),
    async write(name, bytes) {
      // An app that is closed meanwhile must not find half a file under the name.
      const partial = new File(Paths.cache, name);
      partial.write(new Uint8Array(bytes));
      await partial.move(file(name));
    },
    uriOf: async (name) => [file(name)].find(({ exists }) => exists)?.uri,
    list: async () =>
      folder()
        .list()
        .map(({ name }) => name),
    async drop(names) {
      for (const dropped of names.map(file)) if (dropped.exists) dropped.delete();
    },
  };
}

/** React Native streams a part that is described this way from disk. */
export async function formPart(uri: string, type: string): Promise<Blob> {
  return { uri, type, name: "file" } as unknown as Blob;
}
