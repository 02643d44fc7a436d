import type { ExpoConfig } from "expo/config";
import { getConfig } from "expo/config";
import { join } from "node:path";

export default function devConfig({ projectRoot }: { projectRoot: string }): ExpoConfig {
  const { exp } = getConfig(join(projectRoot, "../app"), { isPublicConfig: true });
  return { ...exp, name: "Waidkreis Dev" };
}
