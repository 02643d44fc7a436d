import { mediaRoutes } from "@waidkreis/contracts/routes/media";
import { ApiError } from "../api/api-error";
import { upload, type TransferOptions } from "../api/client";
import type { Attachment, KeptFile } from "./attachment";
import { appendKeptFile } from "./kept-files";

/** A multipart body with one kept file in each named field. */
export async function formOf(files: Record<string, KeptFile | undefined>): Promise<FormData> {
  const form = new FormData();
  for (const [field, file] of Object.entries(files)) {
    if (file && !(await appendKeptFile(form, field, file))) throw new ApiError({ status: 400, code: "fileLost" });
  }
  return form;
}

export async function uploadAttachment({ file, poster }: Attachment, options?: TransferOptions): Promise<string> {
  return (await upload(mediaRoutes.upload, {}, await formOf({ file, poster }), options)).key;
}
