import { advertRoutes } from "@waidkreis/contracts/routes/adverts";
import { ADVERT_REACH_KM } from "@waidkreis/contracts/rules/adverts";
import { shiftDay } from "@waidkreis/contracts/rules/time";
import { advertFields, type Advert } from "@waidkreis/contracts/schemas/adverts";
import { day } from "@waidkreis/contracts/schemas/common";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type * as z from "zod";
import { useFormat } from "../../hooks/common/use-format";
import { saveRecord } from "../../hooks/data/record-writes";
import { useList, useRecord } from "../../hooks/data/use-read";
import { useAppForm } from "../../hooks/form/use-app-form";
import type { Draft } from "../../hooks/form/use-draft";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useUser } from "../../hooks/session/use-user";
import { attachmentList, attachmentsOf } from "../../services/attachment";
import { Button } from "../common/button";
import { DayField } from "../common/fields/day-field";
import { TextField } from "../common/fields/text-field";
import { FormScreen } from "../common/form-screen";
import { Row } from "../common/layout";
import { RecordEditor } from "../common/record-editor";
import { Section } from "../common/section";
import { Note } from "../common/status";
import { PlaceField } from "../map/place-field";
import { AttachmentField } from "../media/attachment-field";
import { FirearmsNote } from "../moderation/firearms-note";
import { AdvertCard } from "./advert-card";

const USUAL_DAYS = 30;
const fields = advertFields.omit({ imageKey: true }).extend({ pictures: attachmentList });

export function AdvertFormScreen({ id }: { id?: string }): ReactNode {
  return (
    <RecordEditor id={id} read={useRecord(advertRoutes, id)}>
      {(advert) => <AdvertForm advert={advert} />}
    </RecordEditor>
  );
}

function AdvertForm({ advert }: { advert?: Advert }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const advertiserName = useUser().displayName;
  const today = useFormat().today();
  // A business seldom moves, so a new advert starts at the place of the last.
  const { lat, lng } = useList(advertRoutes.list).data?.[0] ?? {};

  async function save(
    { pictures, ...values }: z.output<typeof fields>,
    draft: Draft,
    submitted = !advert,
  ): Promise<void> {
    const body = { ...values, imageKey: pictures[0]?.key ?? null, ...(submitted && { submitted }) };
    const success = t(submitted ? "adverts.submitted" : "common.saved");
    await saveRecord(advertRoutes, advert, body, { label: body.title, success, draft, attachments: pictures });
    back();
  }

  const form = useAppForm({
    schema: fields
      .extend({ endDate: day.refine((last) => last >= today, "dayOver") })
      .refine(({ startDate, endDate }) => startDate <= endDate, { path: ["endDate"], error: "endBeforeStart" }),
    defaultValues: {
      ...(advert ?? { title: "", body: "", lat, lng, startDate: today, endDate: shiftDay(today, USUAL_DAYS) }),
      pictures: attachmentsOf(advert?.imageKey ? [advert.imageKey] : []),
    },
    onSubmit: save,
  });
  const { control } = form;
  const [title, body, [picture]] = useWatch({ control, name: ["title", "body", "pictures"] });

  return (
    <FormScreen
      title={t(advert ? "adverts.edit" : "adverts.add")}
      form={form}
      submitLabel={advert ? undefined : t("adverts.submit")}
      footer={
        !advert && (
          <Button
            look="quiet"
            label={t("adverts.saveDraft")}
            onPress={() => form.submit((values, draft) => save(values, draft, false))}
          />
        )
      }
    >
      {advert?.status === "live" && <Note tone="warning" text={t("adverts.editNeedsApproval")} />}
      <FirearmsNote />
      <TextField control={control} name="title" label={t("adverts.name")} />
      <TextField
        control={control}
        name="body"
        label={t("adverts.body")}
        hint={t("adverts.bodyHint")}
        multiline
        optional
      />
      <AttachmentField control={control} name="pictures" label={t("adverts.image")} max={1} optional />
      <PlaceField
        control={control}
        label={t("adverts.place")}
        hint={t("adverts.placeHint", { km: ADVERT_REACH_KM })}
        icon="storefront-outline"
        radiusMetres={ADVERT_REACH_KM * 1000}
      />
      <Row wrap align="flex-start" gap="md">
        <DayField control={control} name="startDate" label={t("adverts.startDate")} grow />
        <DayField control={control} name="endDate" label={t("adverts.endDate")} grow />
      </Row>
      <Section title={t("adverts.preview")}>
        <AdvertCard
          advert={{ advertiserName, title: title || t("adverts.name"), body: body ?? "" }}
          picture={picture}
        />
      </Section>
    </FormScreen>
  );
}
