import { Platform } from "react-native";

const light = {
  page: "#EDF1EB",
  card: "#FCFDFB",
  field: "#E2E8DF",
  hairline: "#CFD6CC",
  outline: "#717C72",
  ink: "#19211B",
  muted: "#4F5A51",
  primary: "#1F4D36",
  onPrimary: "#FFFFFF",
  primarySoft: "#D6E6D9",
  quiet: "#684C32",
  sand: "#EBE0C9",
  attention: "#A03E17",
  good: "#1F6537",
  goodSoft: "#DAEDDD",
  warning: "#744D00",
  warningSoft: "#FAE9BC",
  danger: "#A92019",
  dangerSoft: "#F9DFDB",
  white: "#FFFFFF",
  remark: "#243028",
  remarkFailed: "#8C1B15",
  scrim: "rgba(12, 22, 15, 0.55)",
  panel: "rgba(252, 253, 251, 0.93)",
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: "#0E0E0E",
  card: "#1C1C1C",
  field: "#2A2A2A",
  hairline: "#333333",
  outline: "#858380",
  ink: "#E0DEDA",
  muted: "#A8A59F",
  primary: "#EE8A3F",
  onPrimary: "#1A0E04",
  primarySoft: "#3A2412",
  quiet: "#CDB9A1",
  sand: "#2A241B",
  attention: "#EE8A3F",
  good: "#7FC48F",
  goodSoft: "#17291C",
  warning: "#E5BB58",
  warningSoft: "#322810",
  danger: "#F2948B",
  dangerSoft: "#381B19",
  white: "#FFFFFF",
  remark: "#383838",
  remarkFailed: "#6B211C",
  scrim: "rgba(0, 0, 0, 0.72)",
  panel: "rgba(20, 20, 20, 0.92)",
};

export const PALETTES = { light, dark };

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = 5;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
/** The width of the readable column, and of tables. */
export const COLUMN = { column: 720, wide: 1120 } as const;
/** From this window width on the tabs become a side rail. */
export const DESK_WIDTH = 900;

const FALLBACK = Platform.OS === "web" ? ", system-ui, sans-serif" : "";
export const FONTS = { regular: `Inter_400Regular${FALLBACK}`, semiBold: `Inter_600SemiBold${FALLBACK}` };

export const TYPE = {
  figure: { fontFamily: FONTS.semiBold, fontSize: 36, lineHeight: 42 },
  title: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  tiny: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: "uppercase" },
} as const;
