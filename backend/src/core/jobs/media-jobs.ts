import { DAY_MS, iso, millis } from "@waidkreis/contracts/rules/time";
import { mediaSize } from "@waidkreis/contracts/schemas/media";
import type { Executor } from "../../infrastructure/database";
import { storedName } from "../../infrastructure/files/stored-name";
import { removeWorkFoldersBefore } from "../../infrastructure/files/work-folder";
import { deleteUnattachedBefore } from "../../infrastructure/repositories/media-repository";
import { enqueue, type Job } from "./job";

const UNATTACHED_DAYS = 7;

const removeStoredFiles: Job<{ keys: string[] }> = {
  name: "remove_stored_files",
  maxAttempts: 25,
  async run({ files }, { keys }) {
    for (const key of keys) await Promise.all(mediaSize.options.map((size) => files.remove(storedName(key, size))));
  },
};

/** The store knows no transactions, so files leave it only once the deletion of their rows has committed. */
export async function removeFromStore(tx: Executor, keys: string[]): Promise<void> {
  if (keys.length > 0) await enqueue(tx, removeStoredFiles, { keys });
}

export const sweepUploads: Job<void> = {
  name: "sweep_uploads",
  schedule: "40 * * * *",
  async run({ db, settings, now }) {
    const weekAgo = iso(millis(now()) - UNATTACHED_DAYS * DAY_MS);
    await db.transaction(async (tx) => removeFromStore(tx, await deleteUnattachedBefore(tx, weekAgo)));
    await removeWorkFoldersBefore(settings.MEDIA_DIR, millis(now()) - DAY_MS);
  },
};

export const mediaJobs: Job[] = [removeStoredFiles, sweepUploads];
