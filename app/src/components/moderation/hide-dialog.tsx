import { moderationRoutes } from "@waidkreis/contracts/routes/moderation";
import type { Post } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePostHeadline } from "../../hooks/board/use-post-headline";
import { sendOrQueue } from "../../hooks/data/write";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Dialog } from "../common/dialog";

interface Props {
  post: Post;
  onClose(): void;
  onHidden(): void;
}

export function HideDialog({ post, onClose, onHidden }: Props): ReactNode {
  const { t } = useTranslation();
  const headline = usePostHeadline()(post);
  const { authorId, authorName } = post;

  async function hide(route: "hidePost" | "hideAuthor", id: string, name: string): Promise<void> {
    const options = { label: t("moderation.hide.queued", { name }), success: t("moderation.hide.done") };
    await sendOrQueue(moderationRoutes[route], { params: { id } }, options);
    onClose();
    onHidden();
  }

  return (
    <Dialog title={t("moderation.hide.action")} onClose={onClose}>
      <AppText>{t("moderation.hide.intro")}</AppText>
      <Button look="secondary" label={t("moderation.hide.post")} onPress={() => hide("hidePost", post.id, headline)} />
      {authorId !== null && authorName !== null && (
        <Button
          look="secondary"
          label={t("moderation.hide.author", { name: authorName })}
          onPress={() => hide("hideAuthor", authorId, authorName)}
        />
      )}
    </Dialog>
  );
}
