import { CommonActions, useNavigation, useRoute } from "@react-navigation/native";
import type { Point } from "@waidkreis/contracts/schemas/common";
import { useMemo, useState } from "react";
import type { MapCanvasProps } from "../../components/map/map-canvas";
import { holding, offsetOf, ZOOM, type Camera, type Size } from "../../utils/map/projection";

const CARD_ROOM = 290;

/**
 * The selected pin is the screen's `focus` parameter, so other screens and links can name one.
 * The map goes to a pin named so, and only lifts a tapped one clear of its card.
 */
export function usePinFocus(
  pin: (Point & { id: string }) | undefined,
): Pick<MapCanvasProps, "steer"> & { select(id?: string): void } {
  const navigation = useNavigation();
  const [tappedId, setTappedId] = useState<string>();
  const [shown, setShown] = useState<{ id?: string; params?: object; wasTapped?: boolean }>({});
  // Each navigation creates a new params object, even if it names the pin that is already selected.
  const { params } = useRoute();
  const { id, lat, lng } = pin ?? {};
  if (id !== shown.id || params !== shown.params) {
    setShown({ id, params, wasTapped: id === tappedId });
    setTappedId(undefined);
  }

  const steer = useMemo(() => {
    if (lat === undefined || lng === undefined) return undefined;
    return (camera: Camera, { height }: Size): Camera => {
      const { x, y } = shown.wasTapped ? offsetOf(camera, { lat, lng }) : { x: 0, y: 0 };
      const lowest = Math.max(height / 2 - CARD_ROOM, -height / 4);
      return holding({ lat, lng }, { x, y: Math.min(y, lowest) }, shown.wasTapped ? camera.zoom : ZOOM.closeUp);
    };
  }, [lat, lng, shown]);

  return {
    steer,
    select(focus) {
      setTappedId(focus);
      navigation.dispatch(CommonActions.setParams({ focus }));
    },
  };
}
