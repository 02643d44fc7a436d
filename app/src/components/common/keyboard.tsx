import type { PropsWithChildren, ReactNode } from "react";
import type { ScrollViewProps, ViewProps } from "react-native";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from "react-native-keyboard-controller";

/** Room below the focused field for its message and the button that follows it. */
const CLEARANCE = 120;

export function KeyboardRoot({ children }: PropsWithChildren): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** Scrolls the focused field above the keyboard. */
export function KeyboardScroll(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />;
}

/** Ends above the keyboard, so that a footer stays in sight. */
export function KeyboardClear(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
