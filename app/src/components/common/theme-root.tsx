import { StatusBar } from "expo-status-bar";
import { useAtomValue } from "jotai";
import type { PropsWithChildren, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from "react-native-paper";
import { themeChoiceAtom } from "../../atoms/preference-atoms";
import { FONTS, PALETTES, RADIUS, type Colors } from "../../constants/theme";

function paperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    roundness: RADIUS,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "400", letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.ink,
      surfaceVariant: colors.field,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.danger,
      backdrop: colors.scrim,
    },
  };
}

const THEMES = { light: paperTheme(MD3LightTheme, PALETTES.light), dark: paperTheme(MD3DarkTheme, PALETTES.dark) };

export function ThemeRoot({ children }: PropsWithChildren): ReactNode {
  const choice = useAtomValue(themeChoiceAtom);
  const system = useColorScheme();
  const dark = (choice === "system" ? system : choice) === "dark";
  return (
    <PaperProvider theme={dark ? THEMES.dark : THEMES.light}>
      <StatusBar style={dark ? "light" : "dark"} />
      {children}
    </PaperProvider>
  );
}
