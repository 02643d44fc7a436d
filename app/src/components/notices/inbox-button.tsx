import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnread } from "../../hooks/notices/use-unread";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { IconButton } from "../common/icon-button";

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const count = useUnread()?.count;
  return <IconButton icon="bell-outline" label={t("notices.title")} count={count} onPress={() => open("Inbox")} />;
}
