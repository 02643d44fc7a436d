import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { emblemSvg } from "./emblem";
import { FOREST_COLORS, forestEdgeSvg } from "./forest-edge";

const icon = emblemSvg({ ground: "square", scale: 0.88 });
const disc = emblemSvg({ ground: "disc" });

const PICTURES: [file: string, svg: string, width: number][] = [
  ["public/icon.png", icon, 512],
  ["src/assets/icon.png", icon, 1024],
  ["src/assets/adaptive-icon.png", emblemSvg({ scale: 0.62 }), 1024],
  ["src/assets/notification-icon.png", emblemSvg({ color: "#FFFFFF" }), 96],
  ["src/assets/splash.png", disc, 640],
  ["src/assets/favicon.png", disc, 64],
  ["src/assets/emblem.webp", disc, 192],
  ["src/assets/forest-day.webp", forestEdgeSvg(FOREST_COLORS.day), 2400],
  ["src/assets/forest-night.webp", forestEdgeSvg(FOREST_COLORS.night), 2400],
];

for (const [file, svg, width] of PICTURES) {
  await sharp(Buffer.from(svg))
    .resize(width)
    .webp({ quality: 92, force: false })
    .toFile(fileURLToPath(new URL(`../../app/${file}`, import.meta.url)));
}
