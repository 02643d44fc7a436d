import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { useFonts } from "expo-font";
import { Platform } from "react-native";

/** Whether text can be shown. A browser swaps the font in later; a phone must have it first. */
export function useBundledFonts(): boolean {
  const [loaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold });
  return Platform.OS === "web" || loaded || Boolean(error);
}
