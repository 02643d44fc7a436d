import type { Route } from "@waidkreis/contracts/routes/route";
import { File } from "expo-file-system";
import { ApiError } from "../../api/api-error";
import { requestTarget } from "../../api/client";
import { openShareSheet, prepareSharedFile } from "../../services/file-sharing";
import { safeFileName } from "../../utils/file-names";

/** Streams the ZIP file that `route` serves to disk, since it can exceed a phone's memory. */
export async function shareArchive(route: Route, fileName: string): Promise<void> {
  const { uri, headers } = requestTarget(route);
  const file = prepareSharedFile(safeFileName(fileName));
  await File.downloadFileAsync(uri, file, { headers }).catch(() => {
    // Android leaves the partial file behind.
    if (file.exists) file.delete();
    throw new ApiError({ status: 0, code: "downloadFailed" });
  });
  await openShareSheet(file, "application/zip");
}
