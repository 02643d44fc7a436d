import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { COLUMN, PALETTES, SPACE } from "../../../constants/theme";
import { useReels } from "../../../hooks/board/use-posts";
import { useNavigate } from "../../../hooks/routing/use-navigate";
import { IconButton } from "../../common/icon-button";
import { Loaded } from "../../common/loaded";
import { RemarkBar } from "../../common/remark-bar";
import { Screen } from "../../common/screen";
import { NoPosts } from "../no-posts";
import { OVER_VIDEO, ReelPager } from "./reel-pager";

export function ReelsScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { back } = useNavigate();
  const read = useReels(id);
  if (!read.data?.length) {
    return (
      <Screen title={t("board.kinds.reel.segment")}>
        <Loaded read={read}>{() => <NoPosts kind="reel" />}</Loaded>
      </Screen>
    );
  }
  return (
    <SafeAreaView role="main" edges={["bottom"]} style={styles.stage}>
      <View style={styles.column}>
        <ReelPager reels={read.data} startId={id} loadMore={read.loadMore} />
        <RemarkBar />
      </View>
      <IconButton {...OVER_VIDEO} icon="arrow-left" label={t("common.back")} onPress={back} style={styles.back} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: PALETTES.dark.page },
  column: { flex: 1, width: "100%", maxWidth: COLUMN.column, alignSelf: "center" },
  back: { position: "absolute", top: SPACE.md, left: SPACE.md },
});
