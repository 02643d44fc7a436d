import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import type { KeyboardScrollProps } from "./keyboard";

// The page asks browsers to shrink it for the keyboard, and they scroll the focused field into sight themselves.
export { Fragment as KeyboardRoot } from "react";
export { View as KeyboardClear } from "react-native";

export function KeyboardScroll({ footerHeight, ...props }: KeyboardScrollProps): ReactNode {
  return <ScrollView tabIndex={0} {...props} />;
}
