import { useRef, useState, type RefObject } from "react";
import type { GestureResponderEvent, View, ViewProps } from "react-native";
import { FITTED, heldInFrame, zoomed, type Extent, type Spot, type Zoom } from "../../utils/picture-zoom";

const DOUBLE_TAP_MS = 350;
const TAP_SLOP = 12;
const SWIPE_LENGTH = 60;

/** The middle of the fingers, and with two of them their distance. */
type Grip = Spot & { spread: number };

interface PictureZoom {
  zoom: Zoom;
  zoomBy(factor: number): void;
  frameProps: ViewProps;
}

/** Pinch, drag and double tap. While the picture fits its frame, a drag sideways is a swipe. */
export function usePictureZoom(
  frameRef: RefObject<View | null>,
  picture: Extent | undefined,
  onSwipe?: (step: 1 | -1) => void,
): PictureZoom {
  const [zoom, setZoom] = useState(FITTED);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 1, height: 1 });
  const gesture = useRef<{ first: Spot; last: Grip; pinched: boolean }>(undefined);
  const lastTap = useRef(0);

  function change(factor: number, from?: Spot, to?: Spot): void {
    setZoom((before) => heldInFrame(zoomed(before, factor, from, to), frame, picture ?? frame));
  }

  function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
    const [one = nativeEvent, other = one] = nativeEvent.touches;
    return {
      x: (one.pageX + other.pageX - frame.width) / 2 - frame.x,
      y: (one.pageY + other.pageY - frame.height) / 2 - frame.y,
      spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY),
    };
  }

  function move(event: GestureResponderEvent): void {
    if (!gesture.current) return;
    const { first, last, pinched } = gesture.current;
    const grip = gripOf(event);
    gesture.current = { first, last: grip, pinched: pinched || grip.spread > 0 };
    // The middle jumps when a finger lands or lifts.
    if (!grip.spread === !last.spread) change(grip.spread ? grip.spread / last.spread : 1, last, grip);
  }

  function release({ timeStamp }: GestureResponderEvent): void {
    if (!gesture.current || gesture.current.pinched) return;
    const { first, last } = gesture.current;
    const [across, down] = [last.x - first.x, last.y - first.y];
    if (Math.hypot(across, down) < TAP_SLOP) {
      const isDouble = timeStamp - lastTap.current < DOUBLE_TAP_MS;
      lastTap.current = isDouble ? 0 : timeStamp;
      if (isDouble) change(zoom.scale > 1 ? 0 : 2.5, last);
    } else if (zoom.scale === 1 && Math.abs(across) > Math.max(SWIPE_LENGTH, Math.abs(down))) {
      onSwipe?.(across < 0 ? 1 : -1);
    }
  }

  return {
    zoom,
    zoomBy: (factor) => change(factor),
    frameProps: {
      onLayout: () =>
        frameRef.current?.measure((_left, _top, width, height, x, y) => setFrame({ x, y, width, height })),
      onStartShouldSetResponder: () => true,
      onResponderGrant(event) {
        gesture.current = { first: gripOf(event), last: gripOf(event), pinched: false };
      },
      onResponderMove: move,
      onResponderRelease: release,
    },
  };
}
