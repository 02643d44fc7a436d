import { boardRoutes } from "@waidkreis/contracts/routes/board";
import type { Post } from "@waidkreis/contracts/schemas/board";
import { useTranslation } from "react-i18next";
import { confirm } from "../../atoms/feedback-atoms";
import { sendOrQueue } from "../data/write";
import { usePostHeadline } from "./use-post-headline";

interface PostActions {
  /** Authors delete; admins remove. */
  removeLabel: string;
  /** Asks first, and yields whether the post goes. */
  remove(): Promise<boolean>;
  toggleDone(): Promise<unknown>;
}

export function usePostActions(post: Post): PostActions {
  const { t } = useTranslation();
  const label = usePostHeadline()(post);
  const params = { id: post.id };
  const removeLabel = t(post.mine ? "common.delete" : "board.remove");
  return {
    removeLabel,
    async remove() {
      const sure = await confirm({
        title: t(post.mine ? "board.deleteQuestion" : "board.removeQuestion"),
        message: t("board.deleteMessage", { headline: label }),
        confirmLabel: removeLabel,
        destructive: true,
      });
      if (sure) await sendOrQueue(boardRoutes.remove, { params }, { label, success: t("common.deleted") });
      return sure;
    },
    toggleDone: () =>
      sendOrQueue(
        boardRoutes.update,
        { params, body: { done: !post.done } },
        { label, success: t(post.done ? "common.saved" : "board.markedDone") },
      ),
  };
}
