import type { Post, PostKind } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePostForm } from "../../hooks/board/use-post-form";
import { usePost } from "../../hooks/board/use-posts";
import { FormScreen } from "../common/form-screen";
import { RecordEditor } from "../common/record-editor";
import { kindOf, KINDS } from "./kinds/kinds";

/** With an `id` it edits that post; otherwise it makes one of that `kind`. */
export function PostFormScreen({ id, kind }: { id?: string; kind?: string }): ReactNode {
  return (
    <RecordEditor id={id} read={usePost(id)}>
      {(post) => <PostEditor key={kind} kind={post?.kind ?? kindOf(kind)} post={post} />}
    </RecordEditor>
  );
}

function PostEditor({ kind, post }: { kind: PostKind; post: Post | undefined }): ReactNode {
  const { t } = useTranslation();
  const form = usePostForm(kind, post);
  const { Fields } = KINDS[kind];
  return (
    <FormScreen
      title={t(post ? "board.edit" : `board.kinds.${kind}.create`)}
      submitLabel={t(post ? "common.save" : "board.publish")}
      form={form}
    >
      <Fields form={form} isNew={!post} />
    </FormScreen>
  );
}
