import type { InputOf, Route, RouteInput } from "@waidkreis/contracts/routes/route";
import { download } from "../../api/download";
import { i18n } from "../../i18n";
import type { Attachment } from "../../services/attachment";
import { handOver, type FileContent } from "../../services/file-sharing";
import { mediaCopy } from "../../services/media-copies";
import { nameForType, safeFileName } from "../../utils/file-names";

/** Opens the share sheet, or at a desk downloads the file. */
function shareContent(content: FileContent, fileName: string, mimeType: string): Promise<void> {
  return handOver(content, safeFileName(fileName), mimeType);
}

export async function shareServed<R extends Route>(route: R, input: InputOf<R>, fileName: string): Promise<void> {
  const { bytes, mimeType } = await download(route, input as RouteInput);
  await shareContent(bytes, fileName, mimeType);
}

/** For a picture or a PDF. One that was opened before is shared without a connection. */
export async function shareAttachment({ key, kind, name }: Attachment): Promise<void> {
  const file = await mediaCopy(key, "full");
  await shareContent(file, nameForType(name || i18n.t(`media.kinds.${kind}`), file.mimeType), file.mimeType);
}
