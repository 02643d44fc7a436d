import { useTheme } from "react-native-paper";
import { MAP_PALETTES, type MapColors } from "../../constants/map-theme";

export function useMapColors(): MapColors {
  return MAP_PALETTES[useTheme().dark ? "dark" : "light"];
}
