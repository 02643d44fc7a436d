import type { ComponentProps, ReactNode } from "react";
import { useColors } from "../../hooks/common/use-colors";
import { Card } from "../common/card";

/** A card that floats over the map, which a hairline sets it off from. */
export function MapPanel({ style, ...props }: ComponentProps<typeof Card>): ReactNode {
  const { hairline } = useColors();
  return <Card {...props} style={[{ maxWidth: "100%", borderWidth: 1, borderColor: hairline }, style]} />;
}
