import { newsRoutes } from "@waidkreis/contracts/routes/news";
import type { NewsPost } from "@waidkreis/contracts/schemas/news";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/common/use-format";
import { useRecord } from "../../hooks/data/use-read";
import { removeNews, shareNews, togglePin } from "../../hooks/news/news-actions";
import { useOpenRecordForm } from "../../hooks/outbox/use-open-record-form";
import { useQueuedForRecord } from "../../hooks/outbox/use-queued";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { useMay } from "../../hooks/session/use-user";
import { ActionStrip } from "../common/action-strip";
import { AppText } from "../common/app-text";
import { Avatar } from "../common/avatar";
import { Card } from "../common/card";
import { IconButton } from "../common/icon-button";
import { Column, Row } from "../common/layout";
import { LinkedText } from "../common/linked-text";
import { Loaded } from "../common/loaded";
import { Screen } from "../common/screen";
import { StatusTag } from "../common/status";
import { Gallery } from "../media/gallery";
import { QueuedItems } from "../outbox/queued-items";

function Article({ post }: { post: NewsPost }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card gap="md" padding="lg">
      {post.pinned && <StatusTag icon="pin" text={t("news.pinned")} />}
      <AppText variant="title" role="heading" aria-level={2} selectable>
        {post.title}
      </AppText>
      <Row gap="md">
        <Avatar name={post.authorName} />
        <Column gap="none" grow>
          <AppText variant="smallStrong">{post.authorName}</AppText>
          <AppText variant="small">{format.dayAndTime(post.createdAt)}</AppText>
        </Column>
      </Row>
      {post.body ? <LinkedText text={post.body} /> : null}
    </Card>
  );
}

function AdminActions({ post }: { post: NewsPost }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const openRecordForm = useOpenRecordForm();
  return (
    <ActionStrip
      actions={[
        {
          icon: "pencil-outline",
          label: t("common.edit"),
          onPress: () => openRecordForm("WriteNews", post.id),
        },
        {
          icon: post.pinned ? "pin-off-outline" : "pin-outline",
          label: t(post.pinned ? "news.unpin" : "news.pin"),
          onPress: () => togglePin(post),
        },
        {
          icon: "trash-can-outline",
          label: t("common.delete"),
          danger: true,
          onPress: async () => (await removeNews(post)) && back(),
        },
      ]}
    />
  );
}

export function NewsPostScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useMay("admin");
  const read = useRecord(newsRoutes, id);
  const queued = useQueuedForRecord(id, newsRoutes.update, newsRoutes.remove);
  const { data } = read;
  const share = data && (
    <IconButton icon="share-variant-outline" label={t("common.share")} onPress={() => shareNews(data)} />
  );
  return (
    <Screen title={t("news.post")} actions={share}>
      <QueuedItems items={queued} />
      <Loaded read={read}>
        {(post) => (
          <>
            <Gallery attachments={post.attachments.filter(({ kind }) => kind !== "pdf")} />
            <Article post={post} />
            <Gallery attachments={post.attachments.filter(({ kind }) => kind === "pdf")} />
            {isAdmin && <AdminActions post={post} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
