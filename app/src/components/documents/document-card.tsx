import type { GroupDocument } from "@waidkreis/contracts/schemas/documents";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { fileOf } from "../../hooks/documents/document-file";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { ListCard } from "../common/list-card";
import { StatusTag } from "../common/status";

export function DocumentCard({ document, onDevice }: { document: GroupDocument; onDevice: boolean }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const { kind } = fileOf(document);
  return (
    <ListCard
      icon={kind === "pdf" ? "file-document-outline" : "image-outline"}
      title={document.title}
      subtitle={dotted(t(`media.kinds.${kind}`), format.bytes(document.sizeBytes), format.date(document.uploadedAt))}
      onPress={() => open("Document", { id: document.id })}
    >
      {onDevice && <StatusTag tone="good" text={t("documents.onDevice")} />}
    </ListCard>
  );
}
