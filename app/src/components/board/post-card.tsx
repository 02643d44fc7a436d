import type { Post } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { POST_ICONS } from "../../constants/board";
import { RADIUS, SPACE } from "../../constants/theme";
import { usePostHeadline } from "../../hooks/board/use-post-headline";
import { useFormat } from "../../hooks/common/use-format";
import { useNavigate } from "../../hooks/routing/use-navigate";
import { dotted } from "../../utils/format";
import { AppText } from "../common/app-text";
import { Card } from "../common/card";
import { Icon } from "../common/icon";
import { Column, Row } from "../common/layout";
import { Picture } from "../media/picture";
import { KINDS } from "./kinds/kinds";
import { PostByline } from "./post-byline";

export function PostCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const format = useFormat();
  const headline = usePostHeadline()(post);
  const { facts, pictureLed } = KINDS[post.kind];
  const summary = dotted(...(facts?.(post, t, format) ?? []).map(({ value }) => value));
  const picture = post.videoId ?? post.mediaKeys[0];

  return (
    <Card gap="none" padding="none" onPress={() => open("Post", { id: post.id })}>
      {picture && pictureLed ? <Picture of={picture} style={styles.widePicture} /> : null}
      <Row gap="md" align="flex-start" style={styles.content}>
        <Column gap="xs" grow>
          <Row align="flex-start">
            <Icon name={POST_ICONS[post.kind]} color="primary" size={22} />
            <AppText variant="strong" color={post.done ? "muted" : "ink"} grow>
              {headline}
            </AppText>
          </Row>
          {summary ? (
            <AppText variant="smallStrong" color="quiet">
              {summary}
            </AppText>
          ) : null}
          {post.body ? <AppText numberOfLines={pictureLed ? 3 : 2}>{post.body}</AppText> : null}
          <PostByline post={post} />
        </Column>
        {picture && !pictureLed ? <Picture of={picture} style={styles.smallPicture} /> : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.md },
  widePicture: { width: "100%", aspectRatio: 2 },
  smallPicture: { width: 88, height: 88, borderRadius: RADIUS },
});
