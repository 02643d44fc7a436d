import { LIMITS } from "@waidkreis/contracts/rules/limits";
import sharp, { type ResizeOptions } from "sharp";

export const THUMBNAIL_TYPE = "image/webp";
const THUMBNAIL_SIDE = 900;
const THUMBNAIL_BYTES = 58_000;

// Each picture is read once, so the cache would only hold memory and deleted files.
sharp.cache(false);

function within(side: number): ResizeOptions {
  return { width: side, height: side, fit: "inside", withoutEnlargement: true };
}

/** Reads the header only. */
export async function countPixels(path: string): Promise<number> {
  const { width, height } = await sharp(path, { limitInputPixels: false, failOn: "none" }).metadata();
  return width * height;
}

/** Encodes the pixels anew, in the same format, which leaves all metadata behind. */
export async function cleanPicture(
  path: string,
): Promise<{ bytes: Buffer; contentType: string; width: number; height: number }> {
  // Stricter levels refuse the harmless quirks that some phone cameras write.
  const { data, info } = await sharp(path, { autoOrient: true, failOn: "truncated" })
    .resize(within(LIMITS.imageSide))
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, contentType: `image/${info.format}`, width: info.width, height: info.height };
}

/** Foliage and night noise compress badly, so the picture shrinks until it fits the byte budget. */
export async function thumbnailOf(picture: Buffer, side = THUMBNAIL_SIDE): Promise<Buffer> {
  const quality = side === THUMBNAIL_SIDE ? 75 : 50;
  const bytes = await sharp(picture).resize(within(side)).webp({ quality }).toBuffer();
  if (bytes.length <= THUMBNAIL_BYTES) return bytes;
  const scale = Math.min(0.9, 1.1 * Math.sqrt(THUMBNAIL_BYTES / bytes.length));
  return thumbnailOf(picture, Math.floor(side * scale));
}

/** For a video that came without a poster: the server has no video decoder. */
export function blankPoster(): Promise<Buffer> {
  return sharp({ create: { width: 16, height: 9, channels: 3, background: "#1c1f1d" } })
    .png()
    .toBuffer();
}
