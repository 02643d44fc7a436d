import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  WEBM,
  WebMOutputFormat,
} from "mediabunny";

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
    return {
      contentType: (await input.getFormat()).mimeType,
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      seconds: await input.computeDuration(),
    };
  });
}

/**
 * Copies picture, sound and rotation into a new container, packet by packet and without decoding.
 * Tags stay behind, and so do the data tracks in which cameras log their position.
 */
export function copyVideo(from: string, to: string): Promise<void> {
  return reading(from, async (input) => {
    // An index at the front would mean holding every packet in memory. Players fetch it from the end by range.
    const format =
      (await input.getFormat()) === WEBM ? new WebMOutputFormat() : new Mp4OutputFormat({ fastStart: false });
    const conversion = await Conversion.init({
      input,
      output: new Output({ format, target: new FilePathTarget(to) }),
      tracks: "primary",
      copy: { mode: "forced", shiftTolerance: Infinity },
      tags: {},
      showWarnings: false,
    });
    await conversion.execute();
  });
}
