import { readdir } from "node:fs/promises";
import type { Stop } from "./stop";

const files = await readdir(new URL("features", import.meta.url));
const features: { default: Stop[] }[] = await Promise.all(files.map((file) => import(`./features/${file}`)));

export const stops: Stop[] = features.flatMap((feature) => feature.default);
