import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useInbox } from "../../hooks/notices/use-inbox";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { EmptyState } from "../common/empty-state";
import { IconButton } from "../common/icon-button";
import { ListScreen } from "../common/list-screen";
import { NoticeCard } from "./notice-card";

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const inbox = useInbox();
  return (
    <ListScreen
      title={t("notices.title")}
      actions={<IconButton icon="cog-outline" label={t("account.settings.title")} onPress={() => open("Settings")} />}
      read={inbox}
      renderItem={(notice) => <NoticeCard notice={notice} />}
      empty={<EmptyState icon="bell-outline" title={t("notices.empty.title")} text={t("notices.empty.text")} />}
    />
  );
}
