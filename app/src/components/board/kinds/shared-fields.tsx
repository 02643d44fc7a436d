import type { Species } from "@waidkreis/contracts/rules/species";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { PostForm } from "../../../hooks/board/use-post-form";
import { useSpeciesOptions } from "../../../hooks/harvest/use-species-options";
import { useUser } from "../../../hooks/session/use-user";
import { AppText } from "../../common/app-text";
import { Button } from "../../common/button";
import type { Option } from "../../common/chips";
import { ChoiceField } from "../../common/fields/choice-field";
import { TextField } from "../../common/fields/text-field";
import { Section } from "../../common/section";
import { AttachmentField } from "../../media/attachment-field";

interface Props {
  form: PostForm;
}

export function TitleField({ form, optional }: Props & { optional?: boolean }): ReactNode {
  const { t } = useTranslation();
  return <TextField control={form.control} name="title" label={t("board.fields.title")} optional={optional} />;
}

export function TextAndPhotos({
  form,
  as = "description",
}: Props & { as?: "description" | "story" | "remark" }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        control={form.control}
        name="body"
        label={t(`board.fields.${as}`)}
        optional={as !== "story"}
        multiline
      />
      <AttachmentField control={form.control} name="attachments" label={t("board.fields.photos")} optional />
    </>
  );
}

export function SpeciesField({ form, among }: Props & { among: Species[] }): ReactNode {
  const { t } = useTranslation();
  const named = useSpeciesOptions(among);
  const options: Option<Species | null>[] = [{ value: null, label: t("board.fields.noSpecies") }, ...named];
  return (
    <ChoiceField control={form.control} name="species" label={t("board.fields.species")} options={options} select />
  );
}

export function ContactFields({ form: { control, setValue } }: Props): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  const typed = useWatch({ control, name: "contactEmail" });
  return (
    <Section title={t("board.contact")}>
      <AppText variant="small">{t("board.fields.contactHint")}</AppText>
      <TextField
        control={control}
        name="contactPhone"
        kind="phone"
        autoComplete="tel"
        label={t("board.fields.phone")}
        optional
      />
      <TextField control={control} name="contactEmail" kind="email" label={t("common.email")} optional />
      {!typed && (
        <Button
          look="quiet"
          icon="email-plus-outline"
          label={t("board.fields.useOwnAddress")}
          onPress={() => setValue("contactEmail", email, { shouldDirty: true })}
        />
      )}
    </Section>
  );
}
