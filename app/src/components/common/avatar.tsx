import type { ReactNode } from "react";
import { useColors } from "../../hooks/common/use-colors";
import { getInitials } from "../../utils/initials";
import { AppText } from "./app-text";
import { Column } from "./layout";

export function Avatar({ name, large }: { name: string; large?: boolean }): ReactNode {
  const colors = useColors();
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
