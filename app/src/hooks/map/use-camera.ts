import type { Point } from "@waidkreis/contracts/schemas/common";
import { useMemo, useState } from "react";
import { GERMANY_OUTLINE } from "../../constants/landmarks";
import { boundsInView, centredOn, framing, within, ZOOM, type Camera, type Size } from "../../utils/map/projection";

interface Start {
  frame: Point[];
  size: Size;
  /** How many pixels at the bottom a card hides. */
  covered: number;
  padding?: number;
  position: Point | undefined;
  /** Starts at the position if that lies in the frame. */
  startsAtUser?: boolean;
  /** With nothing to frame it shows the whole country, to find a place in, or else a territory's worth, to draw on. */
  startsWide: boolean;
}

export interface CameraControl {
  camera: Camera;
  setCamera(camera: Camera): void;
  /** Keeps the map from shifting under the user's next tap. */
  stay(): void;
}

function startOf({ frame, size, covered, padding, position, startsAtUser, startsWide }: Start): Camera {
  const isEmpty = frame.length === 0;
  const framed = framing(isEmpty ? GERMANY_OUTLINE : frame, size, covered, padding);
  if (position && (isEmpty || (startsAtUser && within(boundsInView(framed, size), position)))) {
    return centredOn(position, ZOOM.closeUp - 1);
  }
  return isEmpty && !startsWide ? centredOn(framed, ZOOM.closeUp - 2) : framed;
}

/** Until it is first set, the camera follows the frame, which may still be loading. */
export function useCamera(start: Start): CameraControl {
  const [moved, setMoved] = useState<Camera>();
  const { lat, lng, zoom } = moved ?? startOf(start);
  const unmoved = useMemo(() => ({ lat, lng, zoom }), [lat, lng, zoom]);
  // The position is forgotten while the screen is hidden, which must not move the map.
  if (!moved && start.startsAtUser && start.position && start.frame.length > 0) setMoved(unmoved);
  return { camera: moved ?? unmoved, setCamera: setMoved, stay: () => setMoved((latest) => latest ?? unmoved) };
}
