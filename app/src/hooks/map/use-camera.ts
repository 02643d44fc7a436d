import type { Point } from "@waidkreis/contracts/schemas/common";
import { useMemo, useState } from "react";
import { boundsInView, centredOn, framing, within, ZOOM, type Camera, type Size } from "../../utils/map/projection";

const MIDDLE_OF_GERMANY = { lat: 51.16, lng: 10.45 };

interface Start {
  frame: Point[];
  size: Size;
  position: Point | undefined;
  /** Starts at the position if that lies in the frame. */
  startsAtUser?: boolean;
  /** With nothing to frame it shows the whole country, to find a place in, or else a territory's worth, to draw on. */
  startsWide: boolean;
}

/** Until it is first set, the camera follows the frame, which may still be loading. */
export function useCamera({
  frame,
  size,
  position,
  startsAtUser,
  startsWide,
}: Start): [Camera, (camera: Camera) => void] {
  const [moved, setMoved] = useState<Camera>();
  const framed = useMemo(() => (frame.length > 0 ? framing(frame, size) : undefined), [frame, size]);
  const isAtUser = position && (!framed || (startsAtUser && within(boundsInView(framed, size), position)));
  const { lat, lng, zoom } = isAtUser
    ? centredOn(position, ZOOM.closeUp - 1)
    : (framed ?? centredOn(MIDDLE_OF_GERMANY, startsWide ? 5.5 : 13));
  const start = useMemo(() => ({ lat, lng, zoom }), [lat, lng, zoom]);
  return [moved ?? start, setMoved];
}
