import type { MapSelection } from "@waidkreis/contracts/schemas/imports";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { facilityPin } from "../../utils/map/facility-pin";
import { Button } from "../common/button";
import { Card } from "../common/card";
import { Dialog } from "../common/dialog";
import { MapCanvas } from "../map/map-canvas";

/** Shares of the window's height. */
const HEIGHT = { inList: 0.3, enlarged: 0.7 };

/** The ticked entries on a map. In the list it takes no gestures, so that the list scrolls over it. */
export function SelectionMap({ selection: { territories, facilities } }: { selection: MapSelection }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  const areas = useMemo(() => territories.map((one, index) => ({ ...one, id: `territory-${index}` })), [territories]);
  const pins = useMemo(
    () => facilities.map((one, index) => facilityPin({ ...one, id: `facility-${index}` })),
    [facilities],
  );

  return (
    <Card padding="none" gap="none">
      <View style={{ height: height * HEIGHT.inList }}>
        <MapCanvas areas={areas} pins={pins} still />
      </View>
      <Button look="quiet" icon="arrow-expand" label={t("map.place.enlarge")} onPress={() => setEnlarged(true)} />
      {enlarged && (
        <Dialog title={t("imports.map.preview")} onClose={() => setEnlarged(false)}>
          <View style={{ height: height * HEIGHT.enlarged, margin: -SPACE.lg, marginTop: 0 }}>
            <MapCanvas areas={areas} pins={pins} />
          </View>
        </Dialog>
      )}
    </Card>
  );
}
