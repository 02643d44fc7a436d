import { LIMITS, MEGABYTE } from "@waidkreis/contracts/rules/limits";
import { iso } from "@waidkreis/contracts/rules/time";
import { mediaSize, type MediaFacts } from "@waidkreis/contracts/schemas/media";
import { randomUUID } from "node:crypto";
import { stat } from "node:fs/promises";
import { join } from "node:path";
import { lock } from "../../infrastructure/database";
import { storedName } from "../../infrastructure/files/stored-name";
import { inWorkFolder } from "../../infrastructure/files/work-folder";
import { insertFile, storedBytes } from "../../infrastructure/repositories/media-repository";
import type { MediaRow } from "../../infrastructure/schema/media";
import type { Account, Context } from "../context";
import { factsOf } from "../factories/media-factory";
import { invalid, Refusal } from "../refusal";
import { discardFiles, storageGroupOf } from "./attachment-service";
import { cleanFile, type CleanFile } from "./clean-file";
import { checkMayUseFiles, storeFailure } from "./media-service";
import { receiveFile, type IncomingFile, type ReceivedFile } from "./receive-file";

async function receiveAndClean(files: AsyncIterable<IncomingFile>, folder: string): Promise<CleanFile> {
  const received: { file?: ReceivedFile; poster?: ReceivedFile } = {};
  for await (const incoming of files) {
    const { field } = incoming;
    if (field !== "file" && field !== "poster") throw invalid({ file: "required" });
    if (received[field]) throw invalid({ [field]: "tooMany:1" });
    received[field] = await receiveFile(incoming, join(folder, field));
  }
  if (!received.file) throw invalid({ file: "required" });
  return cleanFile(received.file, received.poster);
}

async function sizeOf(path: string | undefined): Promise<number> {
  return path ? (await stat(path)).size : 0;
}

function claimStorage({ db, settings }: Context, uploaderId: string, row: MediaRow): Promise<void> {
  const limit = row.groupId ? settings.GROUP_STORAGE_GB * 1024 * MEGABYTE : LIMITS.advertiserStorageBytes;
  return db.transaction(async (tx) => {
    await lock(tx, `storage:${row.groupId ?? uploaderId}`);
    const used = await storedBytes(tx, row.groupId, uploaderId);
    if (used + row.sizeBytes + row.thumbnailBytes > limit)
      throw new Refusal("storageFull", { megabytes: Math.round(limit / MEGABYTE) });
    await insertFile(tx, row);
  });
}

/** The row comes first: if the process dies before the file is stored, the sweep still knows of it. */
async function store(context: Context, account: Account, { paths, ...file }: CleanFile): Promise<MediaFacts> {
  const row: MediaRow = {
    ...file,
    key: randomUUID(),
    uploaderId: account.id,
    groupId: storageGroupOf(account),
    sizeBytes: await sizeOf(paths.full),
    thumbnailBytes: await sizeOf(paths.thumbnail),
    createdAt: iso(context.now()),
  };
  await claimStorage(context, account.id, row);
  try {
    for (const size of mediaSize.options) {
      if (paths[size]) await context.files.put(storedName(row.key, size), paths[size]);
    }
  } catch (error) {
    await context.db.transaction((tx) => discardFiles(tx, [row.key]));
    throw storeFailure(context, error);
  }
  return factsOf(row);
}

export async function storeUpload(
  context: Context,
  account: Account,
  files: AsyncIterable<IncomingFile>,
): Promise<MediaFacts> {
  checkMayUseFiles(account);
  try {
    return await inWorkFolder(context.settings.MEDIA_DIR, async (folder) =>
      store(context, account, await receiveAndClean(files, folder)),
    );
  } catch (error) {
    const diskRefuses = /^(ENOSPC|EDQUOT|EROFS|EACCES|ENOENT|EIO)$/.test((error as NodeJS.ErrnoException).code ?? "");
    throw diskRefuses ? storeFailure(context, error) : error;
  }
}
