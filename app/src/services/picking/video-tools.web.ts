import type { InputVideoTrack } from "mediabunny";
import type { Compression } from "./video-tools";

const BITS_PER_SECOND = 2_500_000;

async function blobAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function trackOf(uri: string): Promise<InputVideoTrack> {
  const { BlobSource, Input, MP4, QTFF, WEBM } = await import("mediabunny");
  const input = new Input({ source: new BlobSource(await blobAt(uri)), formats: [MP4, QTFF, WEBM] });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error("The file has no video track.");
  return track;
}

export async function videoSeconds(uri: string): Promise<number> {
  return (await trackOf(uri)).input.computeDuration();
}

export async function compressVideo(
  uri: string,
  { side, signal, onProgress }: Compression,
): Promise<string | undefined> {
  const { BufferTarget, Conversion, Mp4OutputFormat, Output } = await import("mediabunny");
  const track = await trackOf(uri);
  const { averageBitrate } = await track.computePacketStats();
  if ((await track.getCodec()) === "avc" && averageBitrate <= BITS_PER_SECOND) return undefined;

  const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
  const scale = Math.min(1, side / Math.max(width, height));
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: track.input,
    output: new Output({ format: new Mp4OutputFormat(), target }),
    tracks: "primary",
    // H.264 needs even sides.
    video: { codec: "avc", width: 2 * Math.round((width * scale) / 2), bitrate: BITS_PER_SECOND },
    tags: {},
    showWarnings: false,
  });
  // This browser lacks a decoder or an encoder.
  if (conversion.discardedTracks.length > 0) return undefined;
  conversion.onProgress = onProgress;
  signal.addEventListener("abort", () => void conversion.cancel());
  await conversion.execute();
  return target.buffer ? URL.createObjectURL(new Blob([target.buffer], { type: "video/mp4" })) : undefined;
}

export async function posterOf(uri: string): Promise<string | undefined> {
  const { CanvasSink } = await import("mediabunny");
  const track = await trackOf(uri);
  const frame = await new CanvasSink(track).getCanvas(Math.max(0, await track.getFirstTimestamp()));
  const canvas = frame?.canvas as HTMLCanvasElement | undefined;
  const poster = canvas && (await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, "image/jpeg")));
  return poster ? URL.createObjectURL(poster) : undefined;
}

export async function videoBytes(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}
