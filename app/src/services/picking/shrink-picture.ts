import { LIMITS } from "@waidkreis/contracts/rules/limits";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { nameForType } from "../../utils/file-names";
import type { FileSource } from "../attachment";

/** Encodes the picture anew within 2,000 px, which also turns HEIC into JPEG and leaves its position behind. */
export async function shrinkPicture(picture: FileSource): Promise<FileSource> {
  // A logo's clear background would turn black in a JPEG.
  const format = /png|webp/.test(picture.mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(picture.uri);
  let image = await context.renderAsync();
  try {
    // Asked to resize, the library would also enlarge.
    if (Math.max(image.width, image.height) > LIMITS.imageSide) {
      const original = image;
      image = await context
        .resize({ [image.width > image.height ? "width" : "height"]: LIMITS.imageSide })
        .renderAsync();
      original.release();
    }
    const { uri } = await image.saveAsync({ format, compress: 0.85 });
    const mimeType = `image/${format}`;
    return { uri, mimeType, name: nameForType(picture.name, mimeType) };
  } finally {
    image.release();
    context.release();
  }
}
