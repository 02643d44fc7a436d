import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../common/app-text";
import { Card } from "../../common/card";
import { SwitchField } from "../../common/fields/switch-field";
import type { Kind, KindFieldsProps } from "./kind";
import { TextAndPhotos, TitleField } from "./shared-fields";

function ExperienceFields({ form, isNew }: KindFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {isNew && (
        <Card gap="none">
          <SwitchField control={form.control} name="anonymous" label={t("board.fields.anonymous")} />
          <AppText variant="small">{t("board.fields.anonymousHint")}</AppText>
        </Card>
      )}
      <TitleField form={form} optional />
      <TextAndPhotos form={form} as="story" />
    </>
  );
}

export const experience: Kind = { Fields: ExperienceFields, pictureLed: true };
