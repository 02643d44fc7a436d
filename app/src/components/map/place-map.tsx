import type { Point } from "@waidkreis/contracts/schemas/common";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { usePlaceScene, type PlaceLook } from "../../hooks/map/use-place-scene";
import { dotted } from "../../utils/format";
import { writeCoordinates } from "../../utils/map/coordinates";
import { AppText } from "../common/app-text";
import { Icon } from "../common/icon";
import { Row } from "../common/layout";
import { Touchable } from "../common/touchable";
import { MapCanvas } from "./map-canvas";
import { MapPanel } from "./map-panel";
import { PlaceDialog } from "./place-dialog";

interface Props extends PlaceLook {
  place: Point;
  /** In place of enlarging the map. */
  onPress?(): void;
  /** A button beside the coordinates. */
  action?: ReactNode;
}

/** The small map of a detail screen or a form. It takes no gestures, so the page scrolls over it. */
export function PlaceMap({ place, onPress, action, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const { territoryName, ...scene } = usePlaceScene(place, look);

  return (
    <MapPanel gap="none" padding="none">
      <View style={styles.map}>
        <MapCanvas {...scene} still />
        <Touchable
          aria-label={t("map.place.enlarge")}
          onPress={onPress ?? (() => setEnlarged(true))}
          style={[StyleSheet.absoluteFill, styles.cover]}
        >
          <MapPanel padding="xs">
            <Icon name="arrow-expand" size={20} />
          </MapPanel>
        </Touchable>
      </View>
      <Row>
        <AppText variant="small" selectable grow style={styles.words}>
          {dotted(territoryName, writeCoordinates(place))}
        </AppText>
        {action}
      </Row>
      {enlarged && (
        <PlaceDialog
          title={territoryName ?? t("common.tabs.map")}
          place={place}
          {...look}
          onClose={() => setEnlarged(false)}
        />
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  map: { height: 180 },
  cover: { justifyContent: "flex-start", alignItems: "flex-end", padding: SPACE.sm },
  words: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
