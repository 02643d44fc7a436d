import type { Post } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ColorName } from "../../constants/theme";
import { useFormat } from "../../hooks/common/use-format";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { StatusTag } from "../common/status";

/** Who wrote it and when, and how it stands. */
export function PostByline({ post, color }: { post: Post; color?: ColorName }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const nonBreakingDate = format.day(post.createdAt).replace(/ /g, "\u00a0");
  return (
    <>
      <AppText variant="small" color={color}>
        {dotted(post.authorName ?? t("board.anonymousAuthor"), !post.sightedAt && nonBreakingDate)}
      </AppText>
      {post.status === "pending" && <StatusTag tone="warning" icon="timer-sand" text={t("board.pending")} />}
      {post.done && <StatusTag tone="good" text={t("board.done")} />}
      {post.anonymous && post.mine && <StatusTag icon="incognito" text={t("board.yoursAnonymous")} />}
    </>
  );
}
