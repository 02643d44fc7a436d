import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { useColors } from "../../hooks/common/use-colors";
import type { Attachment } from "../../services/attachment";
import { Icon } from "../common/icon";
import { IconButton } from "../common/icon-button";
import { ListCard } from "../common/list-card";
import { Touchable } from "../common/touchable";
import { Picture } from "./picture";
import { PlayMark } from "./play-mark";

/** Three fit side by side on the narrowest phone. */
export const TILE_SIDE = 92;

interface Props {
  attachment: Attachment;
  /** Its place in the field, which names a file that has no name. */
  number: number;
  onRemove(): void;
}

export function AttachmentTile({ attachment, number, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { kind, preparing } = attachment;
  const name = attachment.name || `${t(`media.kinds.${kind}`)} ${number}`;
  const removeLabel = t("media.remove", { name });
  const spinner = { "aria-label": t("media.preparing"), color: colors.primary };

  if (kind === "pdf") {
    return (
      <View style={styles.line}>
        <ListCard
          leading={preparing ? <ActivityIndicator {...spinner} /> : undefined}
          icon="file-pdf-box"
          title={name}
          trailing={<IconButton icon="close" label={removeLabel} onPress={onRemove} />}
        />
      </View>
    );
  }
  return (
    <View>
      <Picture of={attachment} label={name} style={styles.tile} />
      {preparing && <ActivityIndicator {...spinner} style={StyleSheet.absoluteFill} />}
      {!preparing && kind === "video" && <PlayMark size={32} />}
      <Touchable aria-label={removeLabel} onPress={onRemove} style={styles.corner}>
        <View style={[styles.cross, { backgroundColor: colors.remark }]}>
          <Icon name="close" color="white" size={20} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { width: "100%" },
  tile: { width: TILE_SIDE, height: TILE_SIDE, borderRadius: RADIUS },
  corner: { position: "absolute", top: 0, right: 0, alignItems: "flex-end", justifyContent: "flex-start" },
  cross: { margin: 3, padding: 3, borderRadius: RADIUS },
});
