import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NumberField } from "../../common/fields/number-field";
import { FirearmsNote } from "../../moderation/firearms-note";
import type { Kind, KindFieldsProps } from "./kind";
import { ContactFields, TextAndPhotos, TitleField } from "./shared-fields";

function goods(priceLabel: "board.fields.price" | "board.fields.budget"): Kind {
  function GoodsFields({ form }: KindFieldsProps): ReactNode {
    const { t } = useTranslation();
    return (
      <>
        <FirearmsNote />
        <TitleField form={form} />
        <NumberField control={form.control} name="price" label={t(priceLabel)} unit="€" optional />
        <TextAndPhotos form={form} />
        <ContactFields form={form} />
      </>
    );
  }

  return {
    Fields: GoodsFields,
    facts: ({ price }, t, format) => [{ label: t(priceLabel), value: price !== null && format.euros(price) }],
  };
}

export const sale = goods("board.fields.price");
export const wanted = goods("board.fields.budget");
