import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { REELS } from "@waidkreis/contracts/rules/media";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AttachmentField } from "../../media/attachment-field";
import type { Kind, KindFieldsProps } from "./kind";
import { TitleField } from "./shared-fields";

function ReelFields({ form }: KindFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AttachmentField
        control={form.control}
        name="attachments"
        label={t("board.fields.clip")}
        hint={t("board.fields.clipHint", { seconds: LIMITS.reelSeconds })}
        accept={REELS}
        max={1}
      />
      <TitleField form={form} optional />
    </>
  );
}

export const reel: Kind = { Fields: ReelFields };
