import { File } from "expo-file-system";
import { createVideoThumbnail, getVideoMetaData, Video } from "react-native-compressor";

export interface Compression {
  /** The most pixels on the long side. */
  side: number;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** The library gives a bare path in some answers and a URI in others. */
function fileUri(path: string): string {
  return path.startsWith("/") ? `file://${path}` : path;
}

export async function videoSeconds(uri: string): Promise<number> {
  return (await getVideoMetaData(uri)).duration;
}

/** Yields an MP4 with H.264, or undefined where the clip is best sent as it is. */
export async function compressVideo(
  uri: string,
  { side, signal, onProgress }: Compression,
): Promise<string | undefined> {
  const getCancellationId = (id: string): void => signal.addEventListener("abort", () => Video.cancelCompression(id));
  return fileUri(await Video.compress(uri, { maxSize: side, progressDivider: 2, getCancellationId }, onProgress));
}

export async function posterOf(uri: string): Promise<string | undefined> {
  return fileUri((await createVideoThumbnail(uri)).path);
}

export async function videoBytes(uri: string): Promise<number> {
  return new File(uri).size;
}
