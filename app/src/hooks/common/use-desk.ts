import { useWindowDimensions } from "react-native";
import { DESK_WIDTH } from "../../constants/theme";

export function useDesk(): boolean {
  return useWindowDimensions().width >= DESK_WIDTH;
}
