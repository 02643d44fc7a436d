import type { NewsAttachment, NewsPost } from "@waidkreis/contracts/schemas/news";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Picture } from "../media/picture";
import { PlayMark } from "../media/play-mark";

/** One picture or poster, or three for a mosaic. */
export function previewsOf({ attachments }: NewsPost): NewsAttachment[] {
  const visual = attachments.filter(({ kind }) => kind !== "pdf");
  return visual.slice(0, visual.length < 3 ? 1 : 3);
}

function Tile({ file, large }: { file: NewsAttachment; large?: boolean }): ReactNode {
  return (
    <View style={large ? styles.large : styles.fill}>
      <Picture of={file.key} style={styles.fill} />
      {file.kind === "video" && <PlayMark size={large ? 56 : 36} />}
    </View>
  );
}

export function NewsPreview({ files }: { files: NewsAttachment[] }): ReactNode {
  const [first, second, third] = files;
  if (!first) return null;
  return (
    <View style={styles.mosaic}>
      <Tile file={first} large />
      {second && third && (
        <View style={styles.side}>
          <Tile file={second} />
          <Tile file={third} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flex: 1, flexDirection: "row", gap: 2 },
  large: { flex: 2 },
  side: { flex: 1, gap: 2 },
  fill: { flex: 1 },
});
