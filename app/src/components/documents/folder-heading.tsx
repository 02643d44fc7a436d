import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../common/app-text";
import { Icon } from "../common/icon";
import { Row } from "../common/layout";
import { Touchable } from "../common/touchable";

interface Props {
  name: string;
  count: number;
  open: boolean;
  onToggle(): void;
}

export function FolderHeading({ name, count, open, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const title = name || t("documents.noFolder");
  return (
    <Touchable aria-label={t("documents.folderWith", { name: title, count })} aria-expanded={open} onPress={onToggle}>
      <Row>
        <Icon name={open ? "folder-open" : "folder"} color="quiet" />
        <AppText variant="heading" grow>
          {title}
        </AppText>
        <AppText color="muted">{count}</AppText>
        <Icon name={open ? "chevron-up" : "chevron-down"} color="muted" />
      </Row>
    </Touchable>
  );
}
