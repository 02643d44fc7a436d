import type { Post } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { POST_ICONS } from "../../constants/board";
import { RADIUS } from "../../constants/theme";
import { usePostHeadline } from "../../hooks/board/use-post-headline";
import { useFormat } from "../../hooks/common/use-format";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { createExcerpt } from "../../utils/excerpt";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Column, Row } from "../common/layout";
import { Picture } from "../media/picture";
import { PictureCard } from "../media/picture-card";
import { KINDS } from "./kinds/kinds";
import { PostByline } from "./post-byline";

export function PostCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const headline = usePostHeadline()(post);
  const { facts, pictureLed } = KINDS[post.kind];
  const summary = dotted(...(facts?.(post, t, format) ?? []).map(({ value }) => value));
  const pictureKey = post.videoId ?? post.mediaKeys[0];
  const openPost = (): void => open("Post", { id: post.id });

  const heading = (
    <>
      <Row align="flex-start">
        <Icon name={POST_ICONS[post.kind]} color="primary" size={22} />
        <AppText variant="strong" color={post.done ? "muted" : "ink"} numberOfLines={3} grow>
          {headline}
        </AppText>
      </Row>
      {summary ? (
        <AppText variant="smallStrong" color="quiet">
          {summary}
        </AppText>
      ) : null}
    </>
  );
  const details = (
    <>
      {post.body ? <AppText numberOfLines={pictureLed ? 3 : 2}>{createExcerpt(post.body)}</AppText> : null}
      <PostByline post={post} />
    </>
  );

  if (pictureLed) {
    return (
      <PictureCard picture={pictureKey && <Picture of={pictureKey} style={styles.cover} />} onPress={openPost}>
        {heading}
        {details}
      </PictureCard>
    );
  }
  return (
    <Card gap="xs" onPress={openPost}>
      {heading}
      <Row gap="md" align="flex-start">
        <Column gap="xs" grow>
          {details}
        </Column>
        {pictureKey ? <Picture of={pictureKey} style={styles.thumbnail} /> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1 },
  thumbnail: { width: 88, height: 72, borderRadius: RADIUS },
});
