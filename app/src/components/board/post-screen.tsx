import type { Post } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { POST_ICONS } from "../../constants/board";
import { attachmentsOfPost } from "../../hooks/board/use-post-form";
import { usePostHeadline } from "../../hooks/board/use-post-headline";
import { usePost, useQueuedChanges } from "../../hooks/board/use-posts";
import { useFormat } from "../../hooks/common/use-format";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { FactsCard } from "../common/facts-card";
import { Column } from "../common/layout";
import { LinkedText } from "../common/linked-text";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { ReachButtons } from "../contact/reach-buttons";
import { PlaceMap } from "../map/place-map";
import { Gallery } from "../media/gallery";
import { QueuedItems } from "../outbox/queued-items";
import { KINDS } from "./kinds/kinds";
import { PostActions } from "./post-actions";
import { PostByline } from "./post-byline";
import { PendingNote } from "./register/pending-note";

export function PostScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const read = usePost(id);
  return (
    <Screen title={t(read.data ? `board.kinds.${read.data.kind}.one` : "board.post")}>
      <Loaded read={read}>{(post) => <PostDetails post={post} />}</Loaded>
    </Screen>
  );
}

function PostDetails({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const headline = usePostHeadline()(post);
  const queued = useQueuedChanges([post]);
  const { kind, body, lat, lng } = post;
  const facts = KINDS[kind].facts?.(post, t, format) ?? [];

  return (
    <>
      <QueuedItems items={queued} />
      <Gallery attachments={attachmentsOfPost(post)} />
      <Column gap="xs">
        <AppText variant="title" role="heading" aria-level={2} selectable>
          {headline}
        </AppText>
        <PostByline post={post} />
      </Column>
      {post.status === "pending" && <PendingNote post={post} />}
      {facts.some(({ value }) => value) && <FactsCard facts={facts} />}
      {body ? (
        <Card padding="lg">
          <LinkedText text={body} />
        </Card>
      ) : null}
      {!post.done && <ReachButtons phone={post.contactPhone} email={post.contactEmail} subject={headline} />}
      {lat !== null && lng !== null && <PlaceMap place={{ lat, lng }} icon={POST_ICONS[kind]} />}
      <PostActions post={post} />
    </>
  );
}
