import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import type { GroupDocument } from "@waidkreis/contracts/schemas/documents";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { deleteRecord } from "../../hooks/data/record-writes";
import { useRecord } from "../../hooks/data/use-read";
import { fileOf } from "../../hooks/documents/document-file";
import { useShareAction } from "../../hooks/media/use-share-action";
import { useOpenRecordForm } from "../../hooks/outbox/use-open-record-form";
import { useQueuedForRecord } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { ActionStrip } from "../common/action-strip";
import { Button } from "../common/button";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { FileView } from "../media/file-view";
import { QueuedItems } from "../outbox/queued-items";

function DocumentActions({ document }: { document: GroupDocument }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const openRecordForm = useOpenRecordForm();
  const isAdmin = useMay("admin");
  const share = useShareAction(fileOf(document));
  const { id, title } = document;
  const queued = useQueuedForRecord(id, documentRoutes.update, documentRoutes.remove);

  async function remove(): Promise<void> {
    const question = { title: t("documents.delete.title"), message: t("documents.delete.message", { title }) };
    if (await deleteRecord(documentRoutes, id, { ...question, label: title })) back();
  }

  if (!isAdmin) return <Button look="secondary" {...share} />;
  return (
    <>
      <QueuedItems items={queued.slice(-1)} />
      <ActionStrip
        actions={[
          share,
          { icon: "pencil-outline", label: t("common.edit"), onPress: () => openRecordForm("EditDocument", id) },
          { icon: "trash-can-outline", label: t("common.delete"), onPress: remove, danger: true },
        ]}
      />
    </>
  );
}

export function DocumentScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const read = useRecord(documentRoutes, id);
  const document = read.data;
  return (
    <Screen
      title={document?.title ?? t("documents.one")}
      fill={Boolean(document)}
      footer={document && <DocumentActions document={document} />}
    >
      <Loaded read={read}>{({ fileKey, title }) => <FileView of={fileKey} label={title} />}</Loaded>
    </Screen>
  );
}
