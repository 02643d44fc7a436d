import { copyFile, mkdir, open, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import type { FileStore } from "./file-store";

export async function folderStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true });
  return {
    async put(name, localPath) {
      const partial = join(folder, `${name}.part`);
      try {
        await copyFile(localPath, partial);
        await rename(partial, join(folder, name));
      } finally {
        await rm(partial, { force: true });
      }
    },
    read: async (name, range) => (await open(join(folder, name))).createReadStream(range),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
