import type { Settings } from "../../settings";
import type { FileStore } from "./file-store";
import { folderStore } from "./folder-store";

export function openFileStore(settings: Settings): Promise<FileStore> {
  return folderStore(settings.MEDIA_DIR);
}
