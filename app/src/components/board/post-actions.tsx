import { kindHas } from "@waidkreis/contracts/rules/board";
import type { Post } from "@waidkreis/contracts/schemas/board";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePostActions } from "../../hooks/board/use-post-actions";
import { useOpenRecordForm } from "../../hooks/outbox/use-open-record-form";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { ActionStrip } from "../common/action-strip";
import { HideDialog } from "../moderation/hide-dialog";

export function PostActions({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { open, back } = useNavigate();
  const { remove, removeLabel, toggleDone } = usePostActions(post);
  const openRecordForm = useOpenRecordForm();
  const isAdmin = useMay("admin");
  const [hiding, setHiding] = useState(false);
  const { id, kind, mine, done } = post;

  return (
    <>
      <ActionStrip
        actions={[
          mine && { icon: "pencil-outline", label: t("common.edit"), onPress: () => openRecordForm("EditPost", id) },
          mine &&
            kindHas(kind, "done") && {
              icon: done ? "restore" : "check-circle-outline",
              label: t(done ? "board.markOpen" : "board.markDone"),
              onPress: toggleDone,
            },
          !mine && { icon: "eye-off-outline", label: t("moderation.hide.action"), onPress: () => setHiding(true) },
          !mine && {
            icon: "flag-outline",
            label: t("moderation.complaint.action"),
            onPress: () => open("Complaint", { postId: id }),
          },
          (mine || isAdmin) && {
            icon: "trash-can-outline",
            label: removeLabel,
            danger: true,
            onPress: async () => (await remove()) && back(),
          },
        ]}
      />
      {hiding && <HideDialog post={post} onClose={() => setHiding(false)} onHidden={back} />}
    </>
  );
}
