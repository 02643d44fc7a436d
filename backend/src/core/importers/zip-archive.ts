import { LIMITS, MEGABYTE } from "@waidkreis/contracts/rules/limits";
import { Unzip, UnzipInflate, type UnzipFile } from "fflate";
import { Refusal } from "../refusal";

// Deflate packs about a thousand to one at best, so one slice unpacks to 4 MB at most.
const SLICE_BYTES = 4096;
// Starting on an entry has a cost of its own, which a flood of tiny ones would otherwise get for nothing.
const BYTES_PER_ENTRY = 16_384;

export function isZip(bytes: Buffer): boolean {
  return bytes.toString("latin1", 0, 4) === "PK\x03\x04";
}

/** Unpacks the entries whose names match. It counts what comes out, as the sizes that an archive states may lie. */
export function unpack(archive: Buffer, wanted: RegExp): Map<string, Buffer> {
  const entries = new Map<string, Buffer>();
  let room: number = LIMITS.unpackedBytes;

  function demand(bytes: number): void {
    if (bytes > room) throw new Refusal("importUnpacksTooLarge", { megabytes: LIMITS.unpackedBytes / MEGABYTE });
  }

  function extract(entry: UnzipFile): void {
    const chunks: Uint8Array[] = [];
    room -= BYTES_PER_ENTRY;
    demand(entry.originalSize ?? 0);
    entry.ondata = (error, chunk, last) => {
      if (error) throw error;
      demand(chunk.length);
      room -= chunk.length;
      chunks.push(chunk);
      if (last) entries.set(entry.name, Buffer.concat(chunks));
    };
    entry.start();
  }

  const reader = new Unzip((entry) => wanted.test(entry.name) && extract(entry));
  reader.register(UnzipInflate);
  try {
    for (let start = 0; start < archive.length; start += SLICE_BYTES)
      reader.push(archive.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= archive.length);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal("importDamaged");
  }
  return entries;
}
