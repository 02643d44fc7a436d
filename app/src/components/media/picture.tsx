import type { MediaSize } from "@waidkreis/contracts/schemas/media";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "../../hooks/common/use-colors";
import { useLocalFile, type Shown } from "../../hooks/media/use-local-file";
import type { Extent } from "../../utils/picture-zoom";
import { Icon } from "../common/icon";

interface Props {
  /** A picture, or a video, whose thumbnail is its poster. */
  of: Shown;
  size?: MediaSize;
  fit?: "cover" | "contain";
  /** Without one the picture is decoration. */
  label?: string;
  /** Gives the picture its size. */
  style?: StyleProp<ViewStyle>;
  onLoad?(extent: Extent): void;
}

/** The thumbnail stands in until the whole picture is there, and for good if that cannot be had. */
export function Picture({ of, size = "thumbnail", fit = "cover", label, style, onLoad }: Props): ReactNode {
  const colors = useColors();
  const thumbnail = useLocalFile(of, "thumbnail");
  const file = useLocalFile(of, size).data ?? thumbnail.data;
  return (
    <View
      role="img"
      aria-label={label}
      aria-hidden={!label}
      accessible={Boolean(label)}
      style={[styles.frame, fit === "cover" && { backgroundColor: colors.field }, style]}
    >
      {file ? (
        <Image
          source={{ uri: file.uri }}
          alt=""
          accessibilityLabel=""
          contentFit={fit}
          allowDownscaling={fit === "cover"}
          cachePolicy="memory"
          recyclingKey={typeof of === "string" ? of : of.key}
          onLoad={({ source }) => onLoad?.(source)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        thumbnail.error && <Icon name="image-off-outline" color="outline" size={28} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", overflow: "hidden", pointerEvents: "none" },
});
