import { boardRoutes } from "@waidkreis/contracts/routes/board";
import type { Post } from "@waidkreis/contracts/schemas/board";
import { useTranslation } from "react-i18next";
import { deleteRecord } from "../data/record-writes";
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
  const removeLabel = t(post.mine ? "common.delete" : "board.remove");
  return {
    removeLabel,
    remove: () =>
      deleteRecord(boardRoutes, post.id, {
        label,
        title: t(post.mine ? "board.deleteQuestion" : "board.removeQuestion"),
        message: t("board.deleteMessage", { headline: label }),
        confirmLabel: removeLabel,
      }),
    toggleDone: () =>
      sendOrQueue(
        boardRoutes.update,
        { params: { id: post.id }, body: { done: !post.done } },
        { label, success: t(post.done ? "common.saved" : "board.markedDone") },
      ),
  };
}
