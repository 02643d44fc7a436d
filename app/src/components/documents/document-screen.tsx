import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import type { GroupDocument } from "@waidkreis/contracts/schemas/documents";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import { useRecord } from "../../hooks/data/use-read";
import { sendOrQueue } from "../../hooks/data/write";
import { fileOf } from "../../hooks/documents/document-file";
import { useShareAction } from "../../hooks/media/use-share-action";
import { useQueued } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { subjectOf } from "../../services/outbox/outbox-item";
import { ActionStrip } from "../common/action-strip";
import { Button } from "../common/button";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { FileView } from "../media/file-view";
import { QueuedItems } from "../outbox/queued-items";

function DocumentActions({ document }: { document: GroupDocument }): ReactNode {
  const { t } = useTranslation();
  const { open, back } = useNavigate();
  const isAdmin = useMay("admin");
  const share = useShareAction(fileOf(document));
  const { id, title } = document;
  const queued = useQueued(documentRoutes.update, documentRoutes.remove).filter((item) => subjectOf(item) === id);

  async function remove(): Promise<void> {
    const question = { title: t("documents.delete.title"), message: t("documents.delete.message", { title }) };
    if (!(await confirm({ ...question, confirmLabel: t("common.delete"), destructive: true }))) return;
    await sendOrQueue(documentRoutes.remove, { params: { id } }, { label: title, success: t("common.deleted") });
    back();
  }

  if (!isAdmin) return <Button look="secondary" {...share} />;
  return (
    <>
      <QueuedItems items={queued.slice(-1)} />
      <ActionStrip
        actions={[
          share,
          { icon: "pencil-outline", label: t("common.edit"), onPress: () => open("EditDocument", { id }) },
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
