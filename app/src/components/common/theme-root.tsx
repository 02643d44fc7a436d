import { StatusBar } from "expo-status-bar";
import { useAtomValue } from "jotai";
import type { PropsWithChildren, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { themeChoiceAtom } from "../../atoms/preference-atoms";
import { PAPER_THEMES } from "../../constants/paper-theme";

export function ThemeRoot({ children }: PropsWithChildren): ReactNode {
  const choice = useAtomValue(themeChoiceAtom);
  const system = useColorScheme();
  const dark = (choice === "system" ? system : choice) === "dark";
  return (
    <PaperProvider theme={dark ? PAPER_THEMES.dark : PAPER_THEMES.light}>
      <StatusBar style={dark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
