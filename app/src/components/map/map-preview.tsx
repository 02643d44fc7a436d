import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { Dialog } from "../common/dialog";
import { Icon } from "../common/icon";
import { Touchable } from "../common/touchable";
import { MapCanvas, type MapCanvasProps } from "./map-canvas";
import { MapPanel } from "./map-panel";

interface Props {
  scene: MapCanvasProps;
  height: number;
}

const DIALOG_HEIGHT_RATIO = 0.7;

/** A map inside a page. It takes no gestures, so the page scrolls over it, and all of it is one button. */
export function MapPreview({ scene, height, onPress }: Props & { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={{ height }}>
      <MapCanvas {...scene} still />
      <Touchable aria-label={t("map.place.enlarge")} onPress={onPress} style={[StyleSheet.absoluteFill, styles.cover]}>
        <MapPanel padding="xs">
          <Icon name="arrow-expand" size={20} />
        </MapPanel>
      </Touchable>
    </View>
  );
}

/** A preview that opens the same scene in a dialog, with gestures and controls. */
export function ExpandableMap({ scene, height, title }: Props & { title: string }): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const [isExpanded, setExpanded] = useState(false);
  return (
    <MapPanel gap="none" padding="none">
      <MapPreview scene={scene} height={height} onPress={() => setExpanded(true)} />
      {isExpanded && (
        <Dialog wide title={title} scrollable={false} onClose={() => setExpanded(false)}>
          <View style={[styles.expanded, { height: windowHeight * DIALOG_HEIGHT_RATIO }]}>
            <MapCanvas {...scene} />
          </View>
        </Dialog>
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: "flex-start", alignItems: "flex-end", padding: SPACE.sm },
  expanded: { flexShrink: 1, margin: -SPACE.lg, marginTop: 0 },
});
