const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS_DP = 32;

interface TouchPosition {
  pageX: number;
  pageY: number;
}

/** The fields of a press's `nativeEvent` that identify a double tap. */
export interface TapEvent {
  /** The click count. Only browsers set it. */
  detail?: number;
  timestamp?: number;
  /** Empty or undefined for a press by keyboard or screen reader. */
  changedTouches?: readonly TouchPosition[];
}

export type TapFilter = (controlId: string, event: TapEvent | undefined) => boolean;

function isSecondTap(previous: TapEvent, current: TapEvent): boolean {
  if (current.detail !== undefined) return current.detail === 2;
  const previousTouch = previous.changedTouches?.[0];
  const touch = current.changedTouches?.[0];
  if (!previousTouch || !touch) return false;
  const distance = Math.hypot(touch.pageX - previousTouch.pageX, touch.pageY - previousTouch.pageY);
  const interval = (current.timestamp ?? Infinity) - (previous.timestamp ?? 0);
  return distance <= DOUBLE_TAP_RADIUS_DP && interval <= DOUBLE_TAP_INTERVAL_MS;
}

/**
 * The returned filter rejects the second tap of a double tap if it hits another control than the first did.
 * That happens when the first tap opens a screen or dialog with a button at the same position.
 */
export function createTapFilter(): TapFilter {
  let previous: { controlId: string; event: TapEvent } | undefined;
  return (controlId, event = {}) => {
    if (previous && previous.controlId !== controlId && isSecondTap(previous.event, event)) return false;
    previous = { controlId, event };
    return true;
  };
}
