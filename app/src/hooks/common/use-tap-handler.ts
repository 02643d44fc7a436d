import { useId } from "react";
import type { GestureResponderEvent } from "react-native";
import { createTapFilter } from "../../utils/double-tap";

const acceptTap = createTapFilter();

/** Returns an `onPress` handler that ignores a double tap which began on another control. */
export function useTapHandler(onTap: () => void): (event?: GestureResponderEvent) => void {
  const controlId = useId();
  return (event) => {
    if (acceptTap(controlId, event?.nativeEvent)) onTap();
  };
}
