import type { Post } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { approveEntry, stateOfEntry, useRegisterEntry } from "../../../hooks/board/use-register";
import { useMay } from "../../../hooks/session/use-user";
import { Button } from "../../common/button";
import { Note } from "../../common/status";

/** Says why an opportunity is held back. An admin can approve its author from here. */
export function PendingNote({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMay("admin");
  const entry = useRegisterEntry(post.authorId);
  if (!entry) return null;
  if (!isAdmin) return <Note text={t(`board.register.own.${stateOfEntry(entry)}`)} />;
  return (
    <Note text={t("board.register.pendingForAdmin", { name: entry.userName })}>
      <Button icon="check" label={t("members.approve")} onPress={() => approveEntry(entry)} />
    </Note>
  );
}
