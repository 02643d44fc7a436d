import { useEffect, useRef, type RefObject } from "react";
import { Platform, type GestureResponderEvent, type GestureResponderHandlers, type View } from "react-native";
import { clamp, minus, type Pixel } from "../../utils/map/projection";
import type { SketchGestures } from "../../utils/map/sketch-gestures";

const KEY_STEP = 80;
const ARROWS: Record<string, Pixel> = {
  ArrowLeft: { x: KEY_STEP, y: 0 },
  ArrowRight: { x: -KEY_STEP, y: 0 },
  ArrowUp: { x: 0, y: KEY_STEP },
  ArrowDown: { x: 0, y: -KEY_STEP },
};

/** React Native's views have a browser's measuring methods too, though their types do not say so. */
function elementOf(surface: RefObject<View | null>): HTMLElement {
  return surface.current as unknown as HTMLElement;
}

function middleOf(element: HTMLElement): Pixel {
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2 };
}

function listenAtDesk(element: HTMLElement, gestures: SketchGestures, signal: AbortSignal): void {
  function turnWheel(event: WheelEvent): void {
    event.preventDefault();
    const pointer = minus({ x: event.clientX, y: event.clientY }, middleOf(element));
    // A pinch on a touchpad arrives as a slow wheel with the control key held.
    gestures.nudge(pointer, pointer, clamp(-event.deltaY / (event.ctrlKey ? 60 : 240), -1, 1));
  }
  function pressKey({ key }: KeyboardEvent): void {
    if (ARROWS[key]) gestures.nudge({ x: 0, y: 0 }, ARROWS[key], 0);
  }
  element.addEventListener("wheel", turnWheel, { passive: false, signal });
  element.addEventListener("keydown", pressKey, { signal });
}

/** Feeds touches, mouse, wheel and arrow keys to the gestures. A pin keeps its touch until that becomes a drag. */
export function useSketchInput(surface: RefObject<View | null>, gestures: SketchGestures): GestureResponderHandlers {
  const middle = useRef({ x: 0, y: 0 });

  useEffect(() => {
    const listening = new AbortController();
    if (Platform.OS === "web") listenAtDesk(elementOf(surface), gestures, listening.signal);
    return () => listening.abort();
  }, [surface, gestures]);

  const fingersOf = ({ nativeEvent }: GestureResponderEvent): Pixel[] =>
    nativeEvent.touches.map(({ pageX, pageY }) => minus({ x: pageX, y: pageY }, middle.current));

  return {
    onStartShouldSetResponderCapture(event) {
      middle.current = middleOf(elementOf(surface));
      gestures.touch(fingersOf(event));
      return event.nativeEvent.touches.length > 1;
    },
    onStartShouldSetResponder() {
      gestures.awaitLongPress();
      return true;
    },
    onResponderStart: (event) => event.nativeEvent.touches.length > 1 && gestures.touch(fingersOf(event)),
    onMoveShouldSetResponderCapture: (event) => gestures.isDrag(fingersOf(event)),
    // Answering true keeps a native scroll view around the map from taking the drag.
    onResponderGrant: () => true,
    onResponderTerminationRequest: () => false,
    onResponderMove: (event) => gestures.drag(fingersOf(event)),
    onResponderTerminate: () => gestures.cancel(),
    onResponderRelease(event) {
      // Otherwise a browser would go on to click whatever the tap has put under the finger.
      if (gestures.release() === "tap") event.preventDefault();
    },
  };
}
