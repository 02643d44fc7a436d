import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceField } from "../../common/fields/choice-field";
import type { Kind, KindFieldsProps } from "./kind";
import { ContactFields, TextAndPhotos, TitleField } from "./shared-fields";

function OpportunityFields({ form }: KindFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        control={form.control}
        name="offerOrRequest"
        label={t("board.fields.offerOrRequest")}
        options={(["offer", "request"] as const).map((value) => ({ value, label: t(`board.${value}`) }))}
      />
      <TitleField form={form} />
      <TextAndPhotos form={form} />
      <ContactFields form={form} />
    </>
  );
}

export const opportunity: Kind = {
  Fields: OpportunityFields,
  facts: ({ offerOrRequest }, t) => [
    { label: t("board.fields.offerOrRequest"), value: offerOrRequest && t(`board.${offerOrRequest}`) },
  ],
};
