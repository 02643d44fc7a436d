import type { PropsWithChildren, ReactNode, Ref } from "react";
import type { ScrollViewProps, ViewProps } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";

/** Fits a validation message and a button below the focused input. */
const MIN_BOTTOM_OFFSET = 120;
const VALIDATION_MESSAGE_HEIGHT = 56;

export interface KeyboardScrollProps extends ScrollViewProps {
  /** The height of a footer between the scroll view and the keyboard. */
  footerHeight?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

export function KeyboardRoot({ children }: PropsWithChildren): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Scrolls the focused field above the keyboard. */
export function KeyboardScroll({ footerHeight = 0, ...props }: KeyboardScrollProps): ReactNode {
  const bottomOffset = Math.max(MIN_BOTTOM_OFFSET, footerHeight + VALIDATION_MESSAGE_HEIGHT);
  return <KeyboardAwareScrollView bottomOffset={bottomOffset} keyboardShouldPersistTaps="handled" {...props} />;
}

/** Ends above the keyboard, so that a footer stays in sight. */
export function KeyboardClear(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
