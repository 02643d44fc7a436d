import type { Post, PostKind } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePosts } from "../../hooks/board/use-posts";
import { useDesk } from "../../hooks/common/use-desk";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { Button } from "../common/button";
import { ListScreen } from "../common/list-screen";
import { TitleRow } from "../common/title-row";
import { QueuedItems } from "../outbox/queued-items";
import { kindOf } from "./kinds/kinds";
import { NoPosts } from "./no-posts";
import { PostCard } from "./post-card";
import { ReelRow } from "./reels/reel-row";
import { RegisterBanner } from "./register/register-banner";
import { SegmentPicker } from "./segment-picker";

function inRows(posts: Post[], columns: number): (Post & { row: Post[] })[] {
  return posts.flatMap((post, index) => (index % columns ? [] : { ...post, row: posts.slice(index, index + columns) }));
}

export function BoardScreen(params: { kind?: PostKind }): ReactNode {
  const { t } = useTranslation();
  const { open, openTab } = useNavigate();
  const kind = kindOf(params.kind);
  const { queued, ...read } = usePosts(kind);
  const reelColumns = useDesk() ? 3 : 2;
  const columns = kind === "reel" ? reelColumns : 1;

  return (
    <ListScreen
      title={t("common.tabs.board")}
      read={{ ...read, data: read.data && inRows(read.data, columns) }}
      renderItem={(post) => (columns > 1 ? <ReelRow reels={post.row} columns={columns} /> : <PostCard post={post} />)}
      typeOf={(post) => `${post.kind} ${post.mediaKeys.length > 0}`}
      header={
        <>
          <TitleRow title={t("common.tabs.board")} />
          <SegmentPicker value={kind} onChange={(next) => openTab("Board", { kind: next })} />
          {kind === "opportunity" && <RegisterBanner />}
          <QueuedItems items={queued} />
        </>
      }
      empty={queued.length === 0 && <NoPosts kind={kind} />}
      footer={<Button icon="plus" label={t(`board.kinds.${kind}.create`)} onPress={() => open("NewPost", { kind })} />}
    />
  );
}
