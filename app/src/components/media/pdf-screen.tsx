import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShareAction } from "../../hooks/media/use-share-action";
import { Button } from "../common/button";
import { Screen } from "../common/screen";
import { FileView } from "./file-view";

export function PdfScreen({ id, name = "" }: { id: string; name?: string }): ReactNode {
  const { t } = useTranslation();
  const share = useShareAction({ key: id, kind: "pdf", name });
  const title = name || t("media.kinds.pdf");
  return (
    <Screen title={title} fill footer={<Button look="secondary" {...share} />}>
      <FileView of={id} label={title} />
    </Screen>
  );
}
