import { mediaKind, type MediaKind } from "@waidkreis/contracts/schemas/media";
import type { NewsPost } from "@waidkreis/contracts/schemas/news";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { IconName } from "../../constants/icons";
import { SPACE } from "../../constants/theme";
import { useFormat } from "../../hooks/common/use-format";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { createExcerpt } from "../../utils/excerpt";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Icon } from "../common/icon";
import { Row } from "../common/layout";
import { PictureCard } from "../media/picture-card";
import { NewsPreview, previewsOf } from "./news-preview";

const FILE_ICONS: Record<MediaKind, IconName> = { image: "image-outline", video: "play-box-outline", pdf: "paperclip" };

function FileCounts({ post }: { post: NewsPost }): ReactNode {
  const { t } = useTranslation();
  const counts = mediaKind.options
    .map((kind) => ({ kind, count: post.attachments.filter((file) => file.kind === kind).length }))
    // A lone picture is in plain sight.
    .filter(({ kind, count }) => count > (kind === "image" ? 1 : 0));
  if (counts.length === 0) return null;
  return (
    <Row wrap gap="md" style={styles.files}>
      {counts.map(({ kind, count }) => (
        <Row key={kind} gap="xs">
          <Icon name={FILE_ICONS[kind]} color="quiet" size={18} />
          <AppText variant="smallStrong" color="quiet">
            {t(`news.files.${kind}`, { count })}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

export const NewsCard = memo(function NewsCard({ post }: { post: NewsPost }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const excerpt = createExcerpt(post.body);
  const previews = previewsOf(post);
  return (
    <PictureCard
      picture={previews.length > 0 && <NewsPreview files={previews} />}
      onPress={() => open("NewsPost", { id: post.id })}
    >
      <Row gap="xs">
        {post.pinned && <Icon name="pin" color="attention" size={16} />}
        <AppText variant="label" color={post.pinned ? "attention" : "muted"}>
          {dotted(post.pinned && t("news.pinned"), format.day(post.createdAt))}
        </AppText>
      </Row>
      <AppText variant="heading" numberOfLines={3}>
        {post.title}
      </AppText>
      {excerpt ? (
        <AppText color="muted" numberOfLines={3}>
          {excerpt}
        </AppText>
      ) : null}
      <FileCounts post={post} />
    </PictureCard>
  );
});

const styles = StyleSheet.create({ files: { paddingTop: SPACE.xs } });
