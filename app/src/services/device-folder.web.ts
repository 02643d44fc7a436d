import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { DeviceFolder } from "./device-folder";

export async function formPart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function deviceFolder(folderName: string): DeviceFolder {
  const files = createStore(`waidkreis-${folderName}`, "files");
  const objectUrls = new Map<string, string>();

  return {
    copyIn: async (name, sourceUri) => set(name, await formPart(sourceUri), files),
    write: (name, bytes, type) => set(name, new Blob([bytes], { type }), files),
    async uriOf(name) {
      const blob = await get<Blob>(name, files);
      if (blob && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(blob));
      return blob && objectUrls.get(name);
    },
    list: () => keys<string>(files),
    drop(names) {
      for (const name of names) {
        URL.revokeObjectURL(objectUrls.get(name) ?? "");
        objectUrls.delete(name);
      }
      return delMany(names, files);
    },
  };
}
