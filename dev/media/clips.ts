import {
  BufferSource,
  BufferTarget,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  type MetadataTags,
  type Rotation,
} from "mediabunny";
import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { drawPicture } from "./pictures";

/** Each clip is a slow pan across one of the drawn pictures, in this light. */
const CLIPS = {
  roeDeer: { file: "roe-deer.mp4", light: "dawn" },
  boar: { file: "boar.mp4", light: "winter" },
  hide: { file: "hide.mp4", light: "dusk" },
} as const;

/** Six seconds of upright H.264 with a sound track, and a poster for it. */
export async function readClip(motif: keyof typeof CLIPS): Promise<{ video: Buffer; poster: Buffer }> {
  const { file, light } = CLIPS[motif];
  const picture = await drawPicture(motif, light);
  return {
    video: await readFile(new URL(`clips/${file}`, import.meta.url)),
    poster: await sharp(picture).resize(540, 960).toBuffer(),
  };
}

interface StillOptions {
  tags?: MetadataTags;
  rotation?: Rotation;
  framesPerSecond?: number;
  /** Bytes added to each frame, to make a large file. */
  padding?: number;
}

/** An H.264 unit that decoders skip. */
function fillerUnit(bytes: number): Buffer {
  const unit = Buffer.alloc(bytes + 6, 0xff);
  unit.writeUInt32BE(bytes + 2);
  unit[4] = 0x0c;
  unit[bytes + 5] = 0x80;
  return unit;
}

/** A playable MP4 of any length, which shows one frame throughout. */
export async function stillClip(seconds: number, options: StillOptions = {}): Promise<Buffer> {
  const { tags = {}, rotation, framesPerSecond = 1, padding = 0 } = options;
  const source = new BufferSource(await readFile(new URL(`clips/${CLIPS.hide.file}`, import.meta.url)));
  const track = await new Input({ source, formats: [MP4] }).getPrimaryVideoTrack();
  const frame = track && (await new EncodedPacketSink(track).getFirstPacket());
  const decoderConfig = await track?.getDecoderConfig();
  if (!frame || !decoderConfig) throw new Error("The drawn clip has no frame.");

  const output = new Output({ format: new Mp4OutputFormat({ fastStart: "in-memory" }), target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource("avc");
  output.addVideoTrack(frames, { rotation, name: tags.artist });
  output.setMetadataTags(tags);
  await output.start();
  const data = Buffer.concat([frame.data, fillerUnit(padding)]);
  const duration = 1 / framesPerSecond;
  for (let index = 0; index < seconds * framesPerSecond; index++)
    await frames.add(frame.clone({ data, timestamp: index * duration, duration }), { decoderConfig });
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
