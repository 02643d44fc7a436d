import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { upload, type TransferOptions } from "../api/client";
import type { Attachment, FileSource } from "./attachment";
import { formPart } from "./device-folder";
import { openKeptFile } from "./kept-files";

/** A multipart body with one file in each named field. The files' names stay on the device. */
export async function formOf(files: Record<string, FileSource | undefined>): Promise<FormData> {
  const form = new FormData();
  for (const [field, file] of Object.entries(files)) {
    if (file) form.append(field, await formPart(file.uri, file.mimeType));
  }
  return form;
}

export async function uploadAttachment({ file, poster }: Attachment, options?: TransferOptions): Promise<string> {
  const form = await formOf({
    file: file && (await openKeptFile(file)),
    poster: poster && (await openKeptFile(poster)),
  });
  return (await upload(mediaRoutes.upload, {}, form, options)).key;
}
