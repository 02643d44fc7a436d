import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useColors } from "../../hooks/common/use-colors";
import { getInitials } from "../../utils/initials";
import { AppText } from "./app-text";
import { Column } from "./layout";

/** Below this window width, divided by the font scale, the name beside an avatar needs the space. */
const MIN_SCALED_WINDOW_WIDTH = 260;

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_SCALED_WINDOW_WIDTH) return null;
  const size = large ? 64 : 44;
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size, backgroundColor: colors.sand }}
    >
      <AppText variant={large ? "title" : "strong"} color="quiet" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </Column>
  );
}
