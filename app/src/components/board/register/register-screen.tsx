import { boardRoutes } from "@waidkreis/contracts/routes/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { POST_ICONS } from "../../../constants/board";
import { stateOfEntry } from "../../../hooks/board/use-register";
import { useList } from "../../../hooks/data/use-read";
import { EmptyState } from "../../common/empty-state";
import { ListScreen } from "../../common/list-screen";
import { EntryCard } from "./entry-card";

export function RegisterScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListScreen
      title={t("board.register.manage")}
      read={useList(boardRoutes.register)}
      renderItem={(entry) => <EntryCard entry={entry} />}
      typeOf={stateOfEntry}
      empty={
        <EmptyState
          icon={POST_ICONS.opportunity}
          title={t("board.register.emptyTitle")}
          text={t("board.register.emptyText")}
        />
      }
    />
  );
}
