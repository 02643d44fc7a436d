import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";
import { FONTS, PALETTES, RADIUS, type Colors } from "./theme";

function mapColorRoles(colors: Colors): MD3Theme["colors"] {
  const { card } = colors;
  return {
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primarySoft,
    onPrimaryContainer: colors.ink,
    secondary: colors.quiet,
    onSecondary: card,
    secondaryContainer: colors.sand,
    onSecondaryContainer: colors.ink,
    tertiary: colors.attention,
    onTertiary: card,
    tertiaryContainer: colors.warningSoft,
    onTertiaryContainer: colors.ink,
    error: colors.danger,
    onError: card,
    errorContainer: colors.dangerSoft,
    onErrorContainer: colors.ink,
    background: colors.page,
    onBackground: colors.ink,
    surface: card,
    onSurface: colors.ink,
    surfaceVariant: colors.field,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: colors.field,
    onSurfaceDisabled: colors.outline,
    inverseSurface: colors.ink,
    inverseOnSurface: card,
    inversePrimary: colors.primarySoft,
    outline: colors.outline,
    outlineVariant: colors.hairline,
    shadow: colors.scrim,
    scrim: colors.scrim,
    backdrop: colors.scrim,
    elevation: { level0: "transparent", level1: card, level2: card, level3: card, level4: card, level5: card },
  };
}

/** Both themes extend `DefaultTheme`. Paper's Babel plugin lacks `MD3DarkTheme`, so importing it bundles all of Paper. */
function createPaperTheme(scheme: keyof typeof PALETTES): MD3Theme {
  return {
    ...DefaultTheme,
    dark: scheme === "dark",
    roundness: RADIUS,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: "400", letterSpacing: 0 } }),
    colors: mapColorRoles(PALETTES[scheme]),
  };
}

export const PAPER_THEMES = { light: createPaperTheme("light"), dark: createPaperTheme("dark") };
