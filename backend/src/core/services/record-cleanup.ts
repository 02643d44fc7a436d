import type { Executor } from "../../infrastructure/database";
import { releaseFiles } from "./attachment-service";
import { withdrawNotices } from "./notice-service";

/** For records that are being deleted. */
export async function removeFilesAndNotices(tx: Executor, recordIds: string[]): Promise<void> {
  await releaseFiles(tx, recordIds);
  await withdrawNotices(tx, recordIds);
}
