import type { ReactNode } from "react";

export function MapSettings(): ReactNode {
  return null;
}
