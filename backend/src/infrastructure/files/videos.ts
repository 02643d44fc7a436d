import { MEGABYTE } from "@waidkreis/contracts/rules/limits";
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from "mediabunny";

// Its remarks on odd files would break up the structured log.
Logging.level = LogLevel.Silent;

/** The default of 16 MB leaves several such buffers awaiting garbage collection during a large copy. */
const WRITE_CHUNK_BYTES = MEGABYTE;

async function reading<Result>(path: string, work: (input: Input) => Promise<Result>): Promise<Result> {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM] });
  try {
    return await work(input);
  } finally {
    input.dispose();
  }
}

export function inspectVideo(
  path: string,
): Promise<{ contentType: string; width: number; height: number; seconds: number }> {
  return reading(path, async (input) => {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Error("The file has no video track.");
    const seconds = await input.computeDuration();
    // The header of a cut-off video still promises the whole length.
    if (seconds + 1 < ((await input.getDurationFromMetadata()) ?? 0)) throw new Error("The video ends early.");
    return {
      contentType: (await input.getFormat()).mimeType,
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      seconds,
    };
  });
}

/**
 * Copies picture, sound and rotation into a new container, packet by packet and without decoding.
 * Tags stay behind, and so do the data tracks in which cameras log their position.
 * Returns false if picture or sound is in a codec that the container cannot carry.
 */
export function copyVideo(from: string, to: string): Promise<boolean> {
  return reading(from, async (input) => {
    // An index at the front would mean holding every packet in memory. Players fetch it from the end by range.
    const format =
      (await input.getFormat()) === WEBM ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: false });
    const output = new Output({ format, target: new FilePathTarget(to, { chunkSize: WRITE_CHUNK_BYTES }) });
    try {
      const conversion = await Conversion.init({
        input,
        output,
        tracks: "primary",
        copy: { mode: "forced", shiftTolerance: Infinity },
        tags: {},
      });
      if (conversion.discardedTracks.length > 0) return false;
      for (const { metadata } of output.tracks) metadata.name = undefined;
      await conversion.execute();
      return true;
    } finally {
      // This closes the file.
      if (output.state !== "finalized") await output.cancel();
    }
  });
}
