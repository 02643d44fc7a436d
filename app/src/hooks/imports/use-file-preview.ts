import type { AnswerOf, Route } from "@waidkreis/contracts/routes/route";
import { LIMITS, MEGABYTE } from "@waidkreis/contracts/rules/limits";
import { getDocumentAsync, type DocumentPickerAsset } from "expo-document-picker";
import { useState } from "react";
import { ApiError } from "../../api/api-error";
import { upload } from "../../api/client";
import { describeError } from "../../i18n/describe";
import { formOf } from "../../services/attachment-upload";
import { dropKeptFiles, keepFile } from "../../services/kept-files";

/** A picked file is on its way, has been read, or was refused. */
interface PickedFile<Preview> {
  fileName?: string;
  progress?: number;
  preview?: Preview;
  failure?: string;
}

async function fetchPreview<R extends Route>(
  route: R,
  { uri, name, size = 0 }: DocumentPickerAsset,
  onProgress: (fraction: number) => void,
): Promise<AnswerOf<R>> {
  if (size > LIMITS.fileBytes)
    throw new ApiError({ status: 413, code: "tooLarge", details: { megabytes: LIMITS.fileBytes / MEGABYTE } });
  const file = await keepFile({ uri, name, mimeType: "application/octet-stream" });
  try {
    return await upload(route, {}, await formOf({ file }), { onProgress });
  } finally {
    await dropKeptFiles([file.storedAs]);
  }
}

export function useFilePreview<R extends Route>(route: R): PickedFile<AnswerOf<R>> & { pick(): Promise<void> } {
  const [picked, setPicked] = useState<PickedFile<AnswerOf<R>>>({});

  // A last report of progress can arrive after the answer.
  const advance = (progress: number): void =>
    setPicked((before) => (before.progress === undefined ? before : { ...before, progress }));

  async function pick(): Promise<void> {
    // Any type: phones have none that they agree on for GPX, KML or GeoJSON, and would grey those files out.
    const [asset] = (await getDocumentAsync({ type: "*/*", base64: false })).assets ?? [];
    if (!asset) return;
    const fileName = asset.name;
    setPicked({ fileName, progress: 0 });
    await fetchPreview(route, asset, advance).then(
      (preview) => setPicked({ fileName, preview }),
      (error: unknown) => setPicked({ fileName, failure: describeError(error) }),
    );
  }

  return { ...picked, pick };
}
