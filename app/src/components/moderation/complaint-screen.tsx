import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import { complaintFields, complaintReason } from "@waidkreis/contracts/schemas/moderation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { sendOrQueue } from "../../hooks/data/write";
import { useAppForm } from "../../hooks/form/use-app-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { AppText } from "../common/app-text";
import { ChoiceField } from "../common/fields/choice-field";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";

export function ComplaintScreen({ postId, advertId }: { postId?: string; advertId?: string }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const title = t(advertId ? "moderation.complaint.advert" : "moderation.complaint.post");
  const form = useAppForm({
    schema: complaintFields,
    defaultValues: { reason: undefined, note: "" },
    async onSubmit(fields, draft) {
      const body = { ...fields, id: draft.newId, postId, advertId };
      await sendOrQueue(
        moderationRoutes.complain,
        { body },
        { label: title, success: t("moderation.complaint.sent"), draft },
      );
      back();
    },
  });

  return (
    <FormScreen title={title} form={form} submitLabel={t("moderation.complaint.send")}>
      <AppText color="muted">{t("moderation.complaint.intro")}</AppText>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t("moderation.complaint.reason")}
        options={complaintReason.options.map((value) => ({ value, label: t(`moderation.reasons.${value}`) }))}
      />
      <TextField control={form.control} name="note" label={t("moderation.complaint.note")} optional multiline />
    </FormScreen>
  );
}
