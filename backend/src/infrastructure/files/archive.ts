import type { Readable } from "node:stream";
import { ZipFile } from "yazl";

/** A ZIP file as a stream. Each entry is opened only when its turn comes, so a group's gigabytes need no memory. */
export function archiveOf(data: object, files: { path: string; open(): Promise<Readable> }[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  let reading: Readable | undefined;
  const fail = (error: Error): void => void output.destroy(error);
  zip.on("error", fail);
  output.on("close", () => reading?.destroy());

  zip.addBuffer(Buffer.from(JSON.stringify(data, null, 2)), "data.json");
  for (const { path, open } of files) {
    zip.addReadStreamLazy(path, { compress: false }, (deliver) => {
      open().then((stream) => deliver(null, (reading = stream.on("error", fail))), fail);
    });
  }
  zip.end();
  return output;
}
