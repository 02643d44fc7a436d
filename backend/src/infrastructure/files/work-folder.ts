import { mkdtemp, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";

const PREFIX = "upload-";

/** Gives one upload a folder for its unfinished files, and removes it however the work ends. */
export async function inWorkFolder<Result>(root: string, work: (folder: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(root, PREFIX));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}

/** Removes what a killed process left behind. */
export async function removeWorkFoldersBefore(root: string, instantMs: number): Promise<void> {
  for (const name of await readdir(root)) {
    if (!name.startsWith(PREFIX)) continue;
    const folder = join(root, name);
    // An upload that ends just now takes its folder along.
    const state = await stat(folder).catch(() => undefined);
    if (state && state.mtimeMs < instantMs) await rm(folder, { recursive: true, force: true });
  }
}
