import { useLayoutEffect, useRef, type ComponentProps, type ReactNode } from "react";
import { View } from "react-native";

/**
 * A FlashList cell that forwards layout events only to its current `onLayout`. Browsers deliver them asynchronously,
 * and FlashList throws if one reaches the handler of an index that a shrinking list has removed.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactNode {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentHandler.current?.(event)} />;
}
