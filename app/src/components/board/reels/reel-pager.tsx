import type { Post } from "@waidkreis/contracts/schemas/board";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "../../../constants/theme";
import { usePostHeadline } from "../../../hooks/board/use-post-headline";
import { useNavigate } from "../../../hooks/routing/use-navigate";
import { useScreenFocused } from "../../../hooks/routing/use-screen-focused";
import { AppText } from "../../common/app-text";
import { Card } from "../../common/card";
import { IconButton } from "../../common/icon-button";
import { Column } from "../../common/layout";
import { PostByline } from "../post-byline";
import { ReelClip } from "./reel-clip";

export const OVER_VIDEO = { color: "white", fill: "remark" } as const;

interface Props {
  reels: Post[];
  startId: string;
  loadMore?(): void;
}

/** Only the reel in sight plays. Its two neighbours load, and all other pages are empty. */
export function ReelPager({ reels, startId, loadMore }: Props): ReactNode {
  const { t } = useTranslation();
  const { open } = useNavigate();
  const headlineOf = usePostHeadline();
  const focused = useScreenFocused();
  const pages = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);
  const [position, setPosition] = useState({ id: startId, index: 0 });
  // Silent at first: the viewer may be sitting in a hide.
  const [muted, setMuted] = useState(true);
  const listedIndex = reels.findIndex(({ id }) => id === position.id);
  // When the current reel is hidden or deleted, its successor takes over.
  const index = listedIndex >= 0 ? listedIndex : Math.min(position.index, reels.length - 1);
  if (index !== position.index) setPosition({ ...position, index });
  const shown = reels[index];
  const remaining = reels.length - 1 - index;

  function follow(offset: number): void {
    // In a browser, a screen that lies behind another reports being at the top.
    if (!focused) return;
    const page = Math.round(offset / height);
    const reel = reels[page];
    if (reel && reel.id !== position.id) setPosition({ id: reel.id, index: page });
    if (page >= reels.length - 3) loadMore?.();
  }

  function turnTo(page: number, animated = true): void {
    pages.current?.scrollTo({ y: page * height, animated });
  }

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}>
      <ScrollView
        ref={pages}
        pagingEnabled
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
        onContentSizeChange={() => turnTo(index, false)}
      >
        {reels.map(({ id, videoId }, page) => (
          <View key={id} style={{ height }}>
            {videoId !== null && Math.abs(page - index) <= 1 && (
              <ReelClip videoId={videoId} active={focused && page === index} muted={muted} />
            )}
          </View>
        ))}
      </ScrollView>
      {shown && (
        <Column gap="sm" align="flex-end" style={styles.controls}>
          <IconButton
            {...OVER_VIDEO}
            icon="chevron-up"
            label={t("board.reels.previous")}
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <IconButton
            {...OVER_VIDEO}
            icon="chevron-down"
            label={t("board.reels.next")}
            disabled={remaining === 0}
            onPress={() => turnTo(index + 1)}
          />
          <Card fill={OVER_VIDEO.fill} gap="none" padding="xs" style={styles.caption}>
            <Column gap="none" grow style={styles.words}>
              <AppText variant="strong" color="white" role="heading" numberOfLines={2}>
                {headlineOf(shown)}
              </AppText>
              <PostByline post={shown} color="white" />
            </Column>
            <IconButton
              color="white"
              icon={muted ? "volume-off" : "volume-high"}
              label={t(muted ? "board.reels.soundOn" : "board.reels.soundOff")}
              onPress={() => setMuted(!muted)}
            />
            <IconButton
              color="white"
              icon="dots-vertical"
              label={t("board.reels.more")}
              onPress={() => open("Post", { id: shown.id })}
            />
          </Card>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  controls: { position: "absolute", left: SPACE.md, right: SPACE.md, bottom: SPACE.md, pointerEvents: "box-none" },
  caption: { flexDirection: "row", alignItems: "center", alignSelf: "stretch" },
  words: { padding: SPACE.sm },
});
