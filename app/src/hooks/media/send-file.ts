import type { AnswerOf, Route } from "@waidkreis/contracts/routes/route";
import { LIMITS, MEGABYTE } from "@waidkreis/contracts/rules/limits";
import { ApiError } from "../../api/api-error";
import { upload } from "../../api/client";
import { formOf } from "../../services/attachment-upload";
import { pickFiles, type PickedFile } from "../../services/picking/picked-file";

/** Offers files of every type, since systems know no reliable one for GPX or KML. */
export async function pickFileToSend(): Promise<PickedFile | undefined> {
  return (await pickFiles(["*/*"], false))[0];
}

/** Posts the file at once, past the outbox, for a route whose answer the user waits for. */
export async function sendFile<R extends Route>(
  route: R,
  file: PickedFile,
  onProgress?: (fraction: number) => void,
): Promise<AnswerOf<R>> {
  if ((file.sizeBytes ?? 0) > LIMITS.fileBytes)
    throw new ApiError({ status: 413, code: "tooLarge", details: { megabytes: LIMITS.fileBytes / MEGABYTE } });
  return upload(route, {}, await formOf({ file }), { onProgress });
}
