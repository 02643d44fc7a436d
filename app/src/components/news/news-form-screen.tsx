import { newsRoutes } from "@waidkreis/contracts/routes/news";
import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { ANY_FILES } from "@waidkreis/contracts/rules/media";
import { newNewsPost, type NewsPost } from "@waidkreis/contracts/schemas/news";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { saveRecord } from "../../hooks/data/record-writes";
import { useRecord } from "../../hooks/data/use-read";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { attachmentList, type Attachment } from "../../services/attachment";
import { Card } from "../common/card";
import { SwitchField } from "../common/fields/switch-field";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { RecordEditor } from "../common/record-editor";
import { AttachmentField } from "../media/attachment-field";

const schema = newNewsPost.omit({ id: true }).extend({ attachments: attachmentList });
const BLANK = { title: "", body: "", attachments: [], pinned: false, pushed: false };

function toFileReference({ key, name }: Attachment): Pick<Attachment, "key" | "name"> {
  return { key, name: name.slice(0, LIMITS.titleLength) };
}

function NewsForm({ post }: { post: NewsPost | undefined }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const form = useAppForm({
    schema,
    defaultValues: post ?? BLANK,
    async onSubmit({ attachments, ...fields }, draft) {
      const original = post && { ...post, attachments: post.attachments.map(toFileReference) };
      const body = { ...fields, attachments: attachments.map(toFileReference) };
      const success = t(post ? "common.saved" : "news.published");
      await saveRecord(newsRoutes, original, body, { label: body.title, draft, attachments, success });
      back();
    },
  });
  const { control } = form;
  return (
    <FormScreen
      title={t(post ? "news.edit" : "news.create")}
      form={form}
      submitLabel={t(post ? "common.save" : "news.publish")}
    >
      <TextField control={control} name="title" label={t("news.fields.title")} />
      <TextField control={control} name="body" label={t("news.fields.body")} multiline optional style={styles.body} />
      <AttachmentField
        control={control}
        name="attachments"
        label={t("news.fields.attachments")}
        hint={t("news.fields.attachmentsHint", { max: LIMITS.attachments, minutes: LIMITS.videoSeconds / 60 })}
        accept={ANY_FILES}
        optional
      />
      <Card>
        <SwitchField
          control={control}
          name="pinned"
          label={t("news.fields.pinned")}
          hint={t("news.fields.pinnedHint")}
        />
        {!post && (
          <SwitchField
            control={control}
            name="pushed"
            label={t("news.fields.pushed")}
            hint={t("news.fields.pushedHint")}
          />
        )}
      </Card>
    </FormScreen>
  );
}

export function NewsFormScreen({ id }: { id?: string }): ReactNode {
  const read = useRecord(newsRoutes, id);
  return (
    <RecordEditor id={id} read={read}>
      {(post) => <NewsForm post={post} />}
    </RecordEditor>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 220 } });
