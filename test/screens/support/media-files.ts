import { File, Paths } from "expo-file-system";

/**
 * Writes a media file to the cache directory of expo-file-system's own in-memory mock, and returns its URI.
 * The file's content is `metadata` as JSON, which the mocked codecs read in place of pixels.
 */
export function writeMediaFile(fileName, metadata) {
  const file = new File(Paths.cache, fileName);
  file.write(JSON.stringify(metadata));
  return file.uri;
}

/** Writes a JPEG file and returns it as an image picker asset. */
export function createPhotoAsset(fileName) {
  const uri = writeMediaFile(fileName, { width: 1600, height: 1200 });
  return { uri, type: "image", fileName, mimeType: "image/jpeg" };
}

/** Throws if no file exists at `uri`. */
export function readMediaFile(uri) {
  return JSON.parse(new File(uri).textSync());
}

export function clearDirectory(directory) {
  for (const entry of directory.list()) entry.delete();
}
