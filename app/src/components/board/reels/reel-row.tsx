import type { Post } from "@waidkreis/contracts/schemas/board";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../../constants/theme";
import { usePostHeadline } from "../../../hooks/board/use-post-headline";
import { useNavigate } from "../../../hooks/routing/use-navigate";
import { AppText } from "../../common/app-text";
import { Card } from "../../common/card";
import { Column, Row } from "../../common/layout";
import { Picture } from "../../media/picture";
import { PlayMark } from "../../media/play-mark";
import { PostByline } from "../post-byline";

/** One row of the poster grid. A tap opens the pager at that reel. */
export function ReelRow({ reels, columns }: { reels: Post[]; columns: number }): ReactNode {
  const { open } = useNavigate();
  const headlineOf = usePostHeadline();
  return (
    <Row align="stretch">
      {Array.from({ length: columns }, (_, column) => reels[column]).map((reel, column) =>
        reel?.videoId ? (
          <Card
            key={column}
            gap="none"
            padding="none"
            onPress={() => open("Reels", { id: reel.id })}
            style={styles.tile}
          >
            <View>
              <Picture of={reel.videoId} style={styles.poster} />
              <PlayMark size={48} />
            </View>
            <Column gap="none" style={styles.caption}>
              <AppText variant="strong" numberOfLines={2}>
                {headlineOf(reel)}
              </AppText>
              <PostByline post={reel} />
            </Column>
          </Card>
        ) : (
          <View key={column} style={styles.tile} />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, justifyContent: "flex-start" },
  poster: { width: "100%", aspectRatio: 3 / 4 },
  caption: { padding: SPACE.sm },
});
