import { mkdir, open, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import type { FileStore } from "./file-store";

export async function folderStore(folder: string): Promise<FileStore> {
  await mkdir(folder, { recursive: true });
  return {
    async put(name, localPath) {
      // The phone deletes its copy once the upload is acknowledged, so the bytes must be on the disk by then.
      const file = await open(localPath, "r+");
      await file.sync().finally(() => file.close());
      await rename(localPath, join(folder, name));
    },
    read: async (name, range) => (await open(join(folder, name))).createReadStream(range),
    remove: (name) => rm(join(folder, name), { force: true }),
  };
}
