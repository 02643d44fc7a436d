import type { Point } from "@waidkreis/contracts/schemas/common";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACE } from "../../constants/theme";
import { usePlaceScene, type PlaceLook } from "../../hooks/map/use-place-scene";
import { dotted } from "../../utils/format";
import { writeCoordinates } from "../../utils/map/coordinates";
import { AppText } from "../common/app-text";
import { Row } from "../common/layout";
import { MapPanel } from "./map-panel";
import { MapPreview } from "./map-preview";
import { PlaceDialog } from "./place-dialog";

interface Props extends PlaceLook {
  place: Point;
  /** In place of enlarging the map. */
  onPress?(): void;
  /** A button beside the coordinates. */
  action?: ReactNode;
}

/** The small map of a detail screen or a form. */
export function PlaceMap({ place, onPress, action, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  const { territoryName, ...scene } = usePlaceScene(place, look);

  return (
    <MapPanel gap="none" padding="none">
      <MapPreview scene={scene} height={180} onPress={onPress ?? (() => setEnlarged(true))} />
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
  words: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
