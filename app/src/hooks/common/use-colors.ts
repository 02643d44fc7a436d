import { useTheme } from "react-native-paper";
import { PALETTES, type Colors } from "../../constants/theme";

export function useColors(): Colors {
  return PALETTES[useTheme().dark ? "dark" : "light"];
}
