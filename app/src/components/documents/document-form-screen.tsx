import { documentRoutes } from "@waidkreis/contracts/routes/documents";
import { LIMITS, MEGABYTE } from "@waidkreis/contracts/rules/limits";
import { DOCUMENTS } from "@waidkreis/contracts/rules/media";
import { documentFields, type GroupDocument } from "@waidkreis/contracts/schemas/documents";
import { useRef, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { saveRecord } from "../../hooks/data/record-writes";
import { useList, useRecord } from "../../hooks/data/use-read";
import { fileOf } from "../../hooks/documents/document-file";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { attachmentList, keysOf, type Attachment } from "../../services/attachment";
import { foldersOf, isSameFolder } from "../../utils/document-folders";
import { withoutExtension } from "../../utils/file-names";
import { Chips } from "../common/chips";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { RecordEditor } from "../common/record-editor";
import { AttachmentField } from "../media/attachment-field";

const USUAL_FOLDERS = ["forms", "flowerStrips", "subsidies", "seasons"] as const;
const CHANGED = { shouldDirty: true, shouldValidate: true };

const schema = documentFields.omit({ fileKey: true }).extend({ files: attachmentList.min(1, "fileRequired") });

function DocumentForm({ document }: { document?: GroupDocument }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const existing = foldersOf(useList(documentRoutes.list).data ?? []).flatMap(({ name }) => name || []);
  const folders =
    existing.length < USUAL_FOLDERS.length
      ? [...existing, ...USUAL_FOLDERS.map((usual) => t(`documents.folders.${usual}`))]
      : existing;
  const spelled = (typed: string): string => existing.find((name) => isSameFolder(name, typed)) ?? typed;
  const suggestedTitle = useRef("");

  const form = useAppForm({
    schema,
    defaultValues: {
      title: document?.title ?? "",
      folder: document?.folder ?? "",
      files: document ? [fileOf(document)] : [],
    },
    async onSubmit({ title, folder, files }, draft) {
      const [fileKey = ""] = keysOf(files);
      const body = { title, folder: spelled(folder), fileKey };
      const success = t(document ? "common.saved" : "documents.uploaded");
      await saveRecord(documentRoutes, document, body, { label: title, draft, attachments: files, success });
      back();
    },
  });
  const { control } = form;
  const folder = useWatch({ control, name: "folder" });

  function suggestTitle([file]: Attachment[]): void {
    if (!file || !["", suggestedTitle.current].includes(form.getValues("title"))) return;
    suggestedTitle.current = withoutExtension(file.name).replace(/_+/g, " ");
    form.setValue("title", suggestedTitle.current, CHANGED);
  }

  return (
    <FormScreen
      form={form}
      title={t(document ? "documents.edit" : "documents.add")}
      submitLabel={document ? undefined : t("documents.upload")}
    >
      <AttachmentField
        control={control}
        name="files"
        label={t("documents.file")}
        hint={t(document ? "documents.replaceHint" : "documents.fileHint", { megabytes: LIMITS.fileBytes / MEGABYTE })}
        accept={DOCUMENTS}
        max={1}
        onChange={suggestTitle}
      />
      <TextField control={control} name="title" label={t("documents.name")} />
      <TextField
        control={control}
        name="folder"
        label={t("documents.folder")}
        hint={t("documents.folderHint")}
        optional
      />
      <Chips
        label={t("common.pick", { label: t("documents.folder") })}
        options={[...new Set(folders)].map((name) => ({ value: name, label: name }))}
        value={spelled(folder ?? "")}
        onChange={(name) => form.setValue("folder", name, CHANGED)}
      />
    </FormScreen>
  );
}

export function DocumentFormScreen({ id }: { id?: string }): ReactNode {
  return (
    <RecordEditor id={id} read={useRecord(documentRoutes, id)}>
      {(document) => <DocumentForm document={document} />}
    </RecordEditor>
  );
}
