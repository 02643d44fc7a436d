import { mkdir } from "node:fs/promises";
import type { Settings } from "../../settings";
import type { FileStore } from "./file-store";
import { folderStore } from "./folder-store";
import { s3Store } from "./s3-store";

export async function openFileStore({
  MEDIA_DIR,
  S3_URL,
  S3_REGION,
}: Pick<Settings, "MEDIA_DIR" | "S3_URL" | "S3_REGION">): Promise<FileStore> {
  if (!S3_URL) return folderStore(MEDIA_DIR);
  // Uploads are still checked and cleaned in the folder.
  await mkdir(MEDIA_DIR, { recursive: true });
  return s3Store(S3_URL, S3_REGION);
}
