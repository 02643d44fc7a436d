import { facilityRoutes } from "@waidkreis/contracts/routes/facilities";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { useList } from "../../hooks/data/use-read";
import { usePlaceScene, type PlaceLook } from "../../hooks/map/use-place-scene";
import { facilityPin } from "../../utils/map/facility-pin";
import { AppText } from "../common/app-text";
import { Button } from "../common/button";
import { Dialog } from "../common/dialog";
import { RemarkBar } from "../common/remark-bar";
import { MapCanvas } from "./map-canvas";

interface Props extends PlaceLook {
  title: string;
  place: Point | undefined;
  /** Without it the place is only shown. */
  onPick?(point: Point): void;
  onClose(): void;
}

const ROOM_AROUND_MAP = 270;

/** A large map of one place, with the facilities around it to find one's way by. */
export function PlaceDialog({ title, place, onPick, onClose, ...look }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [picked, setPicked] = useState(place);
  const scene = usePlaceScene(picked, look);
  const facilities = useList(facilityRoutes.list).data;
  const pins = useMemo(() => [...scene.pins, ...(facilities ?? []).map(facilityPin)], [scene.pins, facilities]);
  const pick = onPick && (({ lat, lng }: Point): void => setPicked({ lat, lng }));

  function accept(): void {
    onClose();
    if (picked) onPick?.(picked);
  }

  return (
    <Dialog
      wide
      title={title}
      onClose={onClose}
      scrollable={false}
      buttons={onPick && <Button grow label={t("map.place.accept")} disabled={!picked} onPress={accept} />}
    >
      {onPick && <AppText variant="small">{t("map.place.tapHint")}</AppText>}
      <View style={{ height: Math.max(240, height - ROOM_AROUND_MAP), flexShrink: 1, marginHorizontal: -SPACE.lg }}>
        <MapCanvas {...scene} pins={pins} startsAtUser={!place} onPress={pick} onPinPress={pick} onGoTo={pick} />
        <RemarkBar />
      </View>
    </Dialog>
  );
}
