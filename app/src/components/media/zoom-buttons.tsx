import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { IconButton } from "../common/icon-button";
import { Row } from "../common/layout";

const STEP = 1.5;

/** Zooming for a mouse, a keyboard and a gloved hand. They float in the corner of their parent. */
export function ZoomButtons({ onZoom }: { onZoom(factor: number): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.corner}>
      <IconButton
        icon="minus"
        label={t("media.zoomOut")}
        color="white"
        fill="remark"
        onPress={() => onZoom(1 / STEP)}
      />
      <IconButton icon="plus" label={t("media.zoomIn")} color="white" fill="remark" onPress={() => onZoom(STEP)} />
    </Row>
  );
}

const styles = StyleSheet.create({ corner: { position: "absolute", right: SPACE.lg, bottom: SPACE.lg } });
