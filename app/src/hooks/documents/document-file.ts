import { kindOfType } from "@waidkreis/contracts/rules/media";
import type { GroupDocument } from "@waidkreis/contracts/schemas/documents";
import type { Attachment } from "../../services/attachment";
import { nameForType } from "../../utils/file-names";

export function fileOf({ fileKey, title, contentType }: GroupDocument): Attachment {
  return { key: fileKey, kind: kindOfType(contentType) ?? "pdf", name: nameForType(title, contentType) };
}
