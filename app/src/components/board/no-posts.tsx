import type { PostKind } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { POST_ICONS } from "../../constants/board";
import { EmptyState } from "../common/empty-state";

export function NoPosts({ kind }: { kind: PostKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={POST_ICONS[kind]}
      title={t(`board.kinds.${kind}.emptyTitle`)}
      text={t(`board.kinds.${kind}.emptyText`)}
    />
  );
}
