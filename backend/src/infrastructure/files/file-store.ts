import type { Readable } from "node:stream";

/** Both ends are included. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface FileStore {
  /** Stores a finished file from a work folder under that name, whole or not at all. It may move the file. */
  put(name: string, localPath: string): Promise<void>;
  read(name: string, range?: ByteRange): Promise<Readable>;
  /** Removing what is not there is no fault. */
  remove(name: string): Promise<void>;
}
