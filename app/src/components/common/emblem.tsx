import { Image } from "expo-image";
import type { ReactNode } from "react";
import emblem from "../../assets/emblem.webp";

export function Emblem({ size }: { size: number }): ReactNode {
  return <Image source={emblem} accessibilityLabel="Waidkreis" style={{ width: size, height: size }} />;
}
